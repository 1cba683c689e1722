import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { dirname, join, relative } from 'node:path';

import { difference } from 'es-toolkit';

const ROOT = join(__dirname, '../..');
const INDEX = join(ROOT, 'docs/README.md');

const manualFiles = readdirSync(dirname(INDEX), { recursive: true }).map((name) => join(dirname(INDEX), String(name)));
const manualPages = manualFiles.filter((file) => file.endsWith('.md'));
const pages = [...manualPages, ...['README.md', 'CHANGELOG.md', 'dev/README.md'].map((name) => join(ROOT, name))];

const proseOf = (page: string) => readFileSync(page, 'utf8').replace(/```.*?```/gs, '');

function linksOn(page: string) {
  return [...proseOf(page).matchAll(/\]\((?!https?:)([^)#]*)#?([^)]*)\)/g)].map(([, path, anchor]) => ({
    file: path ? join(dirname(page), path) : page,
    anchor,
  }));
}

function anchorsOn(page: string) {
  return [...proseOf(page).matchAll(/^#+ (.+)/gm)].map(([, heading]) =>
    heading
      .toLowerCase()
      .replace(/[^\w -]/g, '')
      .replaceAll(' ', '-'),
  );
}

test.each(pages.map((page) => [relative(ROOT, page), page]))('the links and pictures of %s exist', (_name, page) => {
  const isBroken = ({ file, anchor }) => !existsSync(file) || (anchor && !anchorsOn(file).includes(anchor));
  expect(linksOn(page).filter(isBroken)).toEqual([]);
});

test('the index lists every page of the manual', () => {
  const listed = linksOn(INDEX).map(({ file }) => file);
  expect(difference(manualPages, listed)).toEqual([INDEX]);
});

test('every picture is shown on a page', () => {
  const isPicture = (file: string) => file.endsWith('.webp');
  const linked = pages.flatMap(linksOn).map(({ file }) => file);
  expect(new Set(linked.filter(isPicture))).toEqual(new Set(manualFiles.filter(isPicture)));
});
