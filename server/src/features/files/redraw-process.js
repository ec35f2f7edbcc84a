// Run once for each large photo: only a process that ends gives all its memory back.
import { redraw } from './redraw.js';

process.stdout.write(await redraw(process.argv[2]));
