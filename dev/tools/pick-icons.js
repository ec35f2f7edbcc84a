// `npm run icons`: prints the outlines of the Material Design icons whose names are written in src/.
import { readFileSync, readdirSync } from 'node:fs';
import mdi from '@mdi/js';
import { uniq, upperFirst } from 'es-toolkit';

// A word in quotes, or a key that is given one.
const NAME = /(?<=['"`])[a-z]+(-[a-z\d]+)*(?=['"`])|\b[a-z]+(?=: ')/g;

const words = readdirSync('src', { recursive: true })
  .filter((path) => /(?<!\.test)\.js$/.test(path))
  .flatMap((path) => readFileSync(`src/${path}`, 'utf8').match(NAME) ?? []);
const icons = uniq(words)
  .sort()
  .map((name) => [name, mdi[`mdi${name.split('-').map(upperFirst).join('')}`]]);

console.log(JSON.stringify(Object.fromEntries(icons), null, 2));
