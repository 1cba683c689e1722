import { once } from 'es-toolkit';

const PLAIN_ASCII = /^[ -~]*$/;

/** Lower case and without accents, so that "raul" finds "Raúl". */
export function foldText(text: string): string {
  return (PLAIN_ASCII.test(text) ? text : text.normalize('NFD').replace(/[\u0300-\u036f]/g, '')).toLowerCase();
}

function wordsOf(search: string): string[] {
  return foldText(search).split(/\s+/).filter(Boolean);
}

/** For long lists, which fold their texts once and not at every key. */
export function foldedSearchTest(search: string): (folded: string, moreFolded?: string) => boolean {
  const words = wordsOf(search);
  return (folded, moreFolded = '') => words.every((word) => folded.includes(word) || moreFolded.includes(word));
}

/** A text passes when it holds every word of the search, in any order. */
export function searchTest(search: string): (text: string) => boolean {
  const matches = foldedSearchTest(search);
  return search ? (text) => matches(foldText(text)) : () => true;
}

type Search<Item> = (search: string) => readonly Item[];

/**
 * Searches items by their folded texts. The word being typed is looked for in all of them joined, which the engine does
 * far sooner than a loop over them, and only the texts that hold it are tested for the other words.
 */
export function searchOfFolded<Item>(items: readonly Item[], folded: readonly string[]): Search<Item> {
  const joined = folded.join('\n');
  let length = 0;
  const ends = folded.map((text) => {
    length += text.length + 1;
    return length;
  });
  return (search) => {
    const [word, matches] = [wordsOf(search).pop(), foldedSearchTest(search)];
    if (!word) return items;
    const found: Item[] = [];
    for (let index = 0, at = joined.indexOf(word); at !== -1; at = joined.indexOf(word, ends[index])) {
      while (ends[index] <= at) index++;
      if (matches(folded[index])) found.push(items[index]);
    }
    return found;
  };
}

/** Searches a long list, whose texts are folded at the first search. */
export function searchOf<Item>(items: readonly Item[], textOf: (item: Item) => string): Search<Item> {
  const prepared = once(() =>
    searchOfFolded(
      items,
      items.map((item) => foldText(textOf(item))),
    ),
  );
  return (search) => (search ? prepared()(search) : items);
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
