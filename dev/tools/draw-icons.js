// Draws the icons and the splash mark: node dev/tools/draw-icons.js
import sharp from 'sharp';
import { MARK_PATH } from '@sullam/ledger';

const BLUE = '#0369a1';

function draw(name, size, { margin, ground = '' }) {
  const box = 24 + 2 * margin;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 ${box} ${box}">
    ${ground}<path transform="translate(${margin} ${margin})" d="${MARK_PATH}" fill="#fff"/></svg>`;
  return sharp(Buffer.from(svg)).toFile(`${name}.png`);
}

const square = (radius) => `<rect width="100%" height="100%" rx="${radius}" fill="${BLUE}"/>`;

await draw('src/assets/icon', 1024, { margin: 6, ground: square(0) });
await draw('src/assets/favicon', 96, { margin: 4, ground: square(7) });
// Android crops an adaptive icon to the circle in its middle two thirds.
await draw('src/assets/mark', 1024, { margin: 13 });
// A home screen may crop the web app's icon to the circle in its middle four fifths.
for (const size of [192, 512])
  await draw(`public/icon-${size}`, size, { margin: 7, ground: square(0) });
