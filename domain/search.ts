import { once } from 'es-toolkit';

const PLAIN_ASCII = /^[ -~]*$/;

/** Lower case and without accents, so that "raul" finds "Raúl". */
export function foldText(text: string): string {
  return (PLAIN_ASCII.test(text) ? text : text.normalize('NFD').replace(/[\u0300-\u036f]/g, '')).toLowerCase();
}

/** For long lists, which fold their texts once and not at every key. */
export function foldedSearchTest(search: string): (folded: string, moreFolded?: string) => boolean {
  const words = foldText(search).split(/\s+/).filter(Boolean);
  return (folded, moreFolded) => {
    // The last word is the newest, and most often the one that tells rows apart.
    for (let index = words.length - 1; index >= 0; index--)
      if (!folded.includes(words[index]) && !moreFolded?.includes(words[index])) return false;
    return true;
  };
}

/** A text passes when it holds every word of the search, in any order. */
export function searchTest(search: string): (text: string) => boolean {
  const matches = foldedSearchTest(search);
  return search ? (text) => matches(foldText(text)) : () => true;
}

/** Searches a long list, whose texts are folded at the first search. */
export function searchOf<Item>(
  items: readonly Item[],
  textOf: (item: Item) => string,
): (search: string) => readonly Item[] {
  const foldAll = once(() => items.map((item) => foldText(textOf(item))));
  return (search) => {
    if (!search) return items;
    const [texts, matches] = [foldAll(), foldedSearchTest(search)];
    return items.filter((_item, index) => matches(texts[index]));
  };
}

/** Puts "Block 2" before "Block 10". Keys are built once, as a collator is slow on 50,000 names. */
export function nameKey(name: string): string {
  return foldText(name).replace(/\d+/g, (digits) => digits.padStart(12, '0'));
}

export function byKey(a: { key: string }, b: { key: string }): number {
  return a.key < b.key ? -1 : a.key > b.key ? 1 : 0;
}

export function sortByName<Item extends { name: string }>(items: Iterable<Item>): Item[] {
  return Array.from(items, (item) => ({ item, key: nameKey(item.name) }))
    .sort(byKey)
    .map(({ item }) => item);
}
