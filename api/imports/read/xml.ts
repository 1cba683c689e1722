import { SaxesParser } from 'saxes';

import { checkLimit } from '@/domain/imports/limits';

import { damaged } from './faults';

export interface Element {
  /** Without its prefix, which ArcGIS and Google Earth often leave undeclared. */
  name: string;
  attributes: Record<string, string>;
  text: string;
  children: Element[];
}

export function childText({ children }: Element, name: string): string {
  return children.find((child) => child.name === name)?.text.trim() ?? '';
}

export function descendants({ children }: Element, name: string, found: Element[] = []): Element[] {
  for (const child of children) {
    if (child.name === name) found.push(child);
    else descendants(child, name, found);
  }
  return found;
}

/**
 * Hands over each element with one of the `wanted` names as it ends, and then forgets it: a tree of the whole file
 * would take forty times the file's size. Of their other children, its ancestors keep only a `name`.
 */
export function readElements(
  xml: string,
  format: string,
  wanted: string[],
  onElement: (element: Element, ancestors: Element[]) => void,
): void {
  const open: Element[] = [];
  let wantedOpen = 0;
  const addText = (text: string): void => {
    const element = open.at(-1);
    if (element && (wantedOpen > 0 || element.name === 'name')) element.text += text;
  };
  const parser = new SaxesParser();
  parser.on('opentag', (tag) => {
    const name = tag.name.slice(tag.name.indexOf(':') + 1);
    const element = { name, attributes: tag.attributes, text: '', children: [] };
    if (wantedOpen > 0 || name === 'name') open.at(-1)?.children.push(element);
    if (wanted.includes(name)) wantedOpen++;
    open.push(element);
    checkLimit('levels of nesting', open.length);
  });
  parser.on('closetag', () => {
    const element = open.pop();
    if (!element || !wanted.includes(element.name)) return;
    wantedOpen--;
    onElement(element, open);
  });
  parser.on('text', addText);
  parser.on('cdata', addText);
  parser.on('error', ({ message }) => {
    throw damaged(format, `line ${message}`);
  });
  parser.write(xml.trim()).close();
}
