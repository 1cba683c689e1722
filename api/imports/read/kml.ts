import { kmlWithFolders, type Folder, type Root } from '@tmcw/togeojson';
import { DOMParser, onErrorStopParsing } from '@xmldom/xmldom';
import { omitBy, unescape } from 'es-toolkit';

import { checkLimit, FileError } from '@/domain/imports/limits';

import type { RawFeature } from './features';

const STYLING = /^(style|stroke|fill|icon|label-|visibility$|open$|@)/;
const TABLE_ROW = /<t[dh][^<>]*>([^<]+)<\/t[dh]>\s*<td[^<>]*>([^<]*)<\/td>/gi;

/** ArcGIS and Google Earth use these prefixes without declaring them. */
const ASSUMED_NAMESPACES = {
  xsi: 'http://www.w3.org/2001/XMLSchema-instance',
  gx: 'http://www.google.com/kml/ext/2.2',
  atom: 'http://www.w3.org/2005/Atom',
};

/** Checked on the text, before a tree is built from it. */
function checkNesting(text: string): void {
  let depth = 0;
  for (const [, closes] of text.matchAll(/<(\/?)(?:Folder|Document|MultiGeometry|Placemark)(?:\s[^<>]*)?(?<!\/)>/g)) {
    checkLimit('levels of nesting', (depth += closes ? -1 : 1));
  }
}

/** ArcGIS writes a feature's attributes as a table in its description. */
function describedAttributes(description: unknown): Record<string, string> {
  const text =
    typeof description === 'string' ? description : ((description as { value?: string } | undefined)?.value ?? '');
  const pairs = Array.from(text.matchAll(TABLE_ROW), ([, name, value]) => [
    name.trim(),
    unescape(value).replace('<Null>', ''),
  ]);
  return pairs.length > 0 || !text ? (Object.fromEntries(pairs) as Record<string, string>) : { description: text };
}

function featuresIn({ children }: Root | Folder, folder?: unknown): RawFeature[] {
  return children.flatMap((child) => {
    if (child.type === 'folder') return featuresIn(child, child.meta.name);
    const { description, ...properties }: Record<string, unknown> = child.properties ?? {};
    // An image laid on the ground, or a link to another file, comes as a rectangle.
    if (properties['@geometry-type']) return [];
    const attributes = {
      ...describedAttributes(description),
      ...omitBy(properties, (_value, name) => STYLING.test(name)),
      ...(folder !== undefined && { Folder: folder }),
    };
    return [{ attributes: { name: properties.name, ...attributes }, geometry: child.geometry }];
  });
}

export function readKml(text: string): RawFeature[] {
  if (!/<(kml|Document|Folder|Placemark)[\s>]/.test(text))
    throw new FileError('The file is XML or a web page, but not KML.');
  checkNesting(text);
  const parser = new DOMParser({ onError: onErrorStopParsing, xmlns: ASSUMED_NAMESPACES, locator: false });
  const features = featuresIn(kmlWithFolders(parser.parseFromString(text.trim(), 'text/xml')));
  if (features.length === 0 && text.includes('<NetworkLink'))
    throw new FileError('The file only links to a map on the internet. Export it again with its data inside.');
  return features;
}
