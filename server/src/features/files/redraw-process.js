// Run once for each large photo: only a process that ends gives all its memory back.
import { UNREADABLE, redraw } from './redraw.js';

process.stdout.write(await redraw(process.argv[2]).catch(() => process.exit(UNREADABLE)));
