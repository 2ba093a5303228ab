// Cuts Ionicons down to the icons that the source names, since the whole font is 390 KB.
import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import subsetFont from 'subset-font';

const IONICONS = 'node_modules/@expo/vector-icons/build/vendor/react-native-vector-icons';
const FOLDER = 'assets/generated';

const source = readdirSync('src', { recursive: true })
  .filter((file) => /(?<!\.test)\.tsx?$/.test(file))
  .map((file) => readFileSync(`src/${file}`, 'utf8'))
  .join('\n');
const quoted = new Set(source.match(/(?<=['"])[a-z-]+(?=['"])/g));
const glyphs = Object.entries(
  JSON.parse(readFileSync(`${IONICONS}/glyphmaps/Ionicons.json`, 'utf8')),
).filter(([name]) => quoted.has(name));
const characters = String.fromCodePoint(...glyphs.map(([, codePoint]) => codePoint));

mkdirSync(FOLDER, { recursive: true });
writeFileSync(`${FOLDER}/icons.json`, JSON.stringify(Object.fromEntries(glyphs)));
writeFileSync(
  `${FOLDER}/icons.ttf`,
  await subsetFont(readFileSync(`${IONICONS}/Fonts/Ionicons.ttf`), characters),
);
