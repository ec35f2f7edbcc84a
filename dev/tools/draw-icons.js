// Draws the icon, the splash mark and the favicon: node dev/tools/draw-icons.js
import sharp from 'sharp';
import { MARK_PATH } from '@sullam/ledger';

const BLUE = '#0369a1';

function draw(name, size, { margin, ground = '' }) {
  const box = 24 + 2 * margin;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 ${box} ${box}">
    ${ground}<path transform="translate(${margin} ${margin})" d="${MARK_PATH}" fill="#fff"/></svg>`;
  return sharp(Buffer.from(svg)).toFile(`src/assets/${name}.png`);
}

const square = (radius) => `<rect width="100%" height="100%" rx="${radius}" fill="${BLUE}"/>`;

await draw('icon', 1024, { margin: 6, ground: square(0) });
await draw('favicon', 96, { margin: 4, ground: square(7) });
// Android crops an adaptive icon to the circle in its middle two thirds.
await draw('mark', 1024, { margin: 13 });
