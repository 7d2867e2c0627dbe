// Writes src/data/licences.json. Run `npm run bundle` first: its source maps list the shipped packages.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const ASSETS = [
  ['Literata', 'Typeface · SIL Open Font License 1.1', 'assets/fonts/OFL.txt'],
  ['Fluent Emoji', 'By Microsoft, packaged by LobeHub · MIT', 'assets/licences/fluent-emoji.txt'],
  ['Ionicons', 'Icons by Ionic · MIT', 'assets/licences/ionicons.txt'],
  ['USDA nutrient data', 'Standard Reference, Release 28', 'assets/licences/usda.txt'],
];
/** Parts of React Native that have no licence file of their own. Its notice covers them. */
const REACT_NATIVE_PARTS = /node_modules\/(@react-native\/|metro-runtime)/;

function readJson(filePath) {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

/** Joins the hard-wrapped lines of each paragraph, so that the text wraps to the screen. */
function readNotice(filePath) {
  const paragraphs = readFileSync(filePath, 'utf8')
    .replace(/-{5,}/g, '')
    .trim()
    .split(/\n\s*\n/);
  return paragraphs.map(paragraph => paragraph.replace(/\s+/g, ' ').trim()).join('\n\n');
}

function listPackageDirectories() {
  const bundled = ['android', 'ios']
    .flatMap(platform => readJson(`build/${platform}/index.bundle.map`).sources)
    .flatMap(source => source.match(/^.*node_modules\/(?:@[^/]+\/)?[^/]+/) ?? []);
  const direct = Object.keys(readJson('package.json').dependencies).map(
    name => `node_modules/${name}`,
  );
  return [...bundled, ...direct].filter(directory => !REACT_NATIVE_PARTS.test(directory));
}

function readLibrary(directory) {
  const { name, license } = readJson(path.join(directory, 'package.json'));
  const fileName = readdirSync(directory).find(entry => /^licen[cs]e/i.test(entry));
  const notice = fileName
    ? readNotice(path.join(directory, fileName))
    : `${name} is published under the ${license} licence.`;
  return { name, summary: license, notice };
}

const assets = ASSETS.map(([name, summary, filePath]) => ({
  name,
  summary,
  notice: readNotice(filePath),
}));
const librariesByName = new Map(
  [...new Set(listPackageDirectories())].map(readLibrary).map(library => [library.name, library]),
);
const libraries = [...librariesByName.keys()].sort().map(name => librariesByName.get(name));
writeFileSync('src/data/licences.json', `${JSON.stringify({ assets, libraries }, null, 2)}\n`);
