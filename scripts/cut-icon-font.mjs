// Cuts the icon font down to the icons that src/ names. Metro and Jest run it as they start.
import { mkdirSync, readFileSync, readdirSync, renameSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';
import { pickBy } from 'es-toolkit';
import subsetFont from 'subset-font';

const SOURCE = fileURLToPath(new URL('../src', import.meta.url));
const OUTPUT = `${SOURCE}/assets/icons`;
const ICONS = '@expo/vector-icons/build/vendor/react-native-vector-icons';
// A word in quotes, or a key that is given one.
const NAME = /(?<=['"`])[a-z\d-]+(?=['"`])|\b[a-z]+(?=: ')/g;

const require = createRequire(import.meta.url);

/** Another build may be reading the file at this moment. */
function replace(name, content) {
  const draft = `${OUTPUT}/${process.pid}`;
  writeFileSync(draft, content);
  renameSync(draft, `${OUTPUT}/${name}`);
}

const named = new Set(
  readdirSync(SOURCE, { recursive: true })
    .filter((path) => path.endsWith('.js'))
    .flatMap((path) => readFileSync(`${SOURCE}/${path}`, 'utf8').match(NAME) ?? []),
);
const glyphs = pickBy(require(`${ICONS}/glyphmaps/MaterialCommunityIcons.json`), (_, name) =>
  named.has(name),
);
const font = await subsetFont(
  readFileSync(require.resolve(`${ICONS}/Fonts/MaterialCommunityIcons.ttf`)),
  String.fromCodePoint(...Object.values(glyphs)),
);

mkdirSync(OUTPUT, { recursive: true });
replace('glyphs.json', JSON.stringify(glyphs));
replace('icons.ttf', font);
