const PLAIN_ASCII = /^[ -~]*$/;

/** Lower case and without accents, so that "raul" finds "Raúl". */
export function foldText(text: string): string {
  return (PLAIN_ASCII.test(text) ? text : text.normalize('NFD').replace(/[\u0300-\u036f]/g, '')).toLowerCase();
}

/** For long lists, which fold their texts once and not at every key. */
export function foldedSearchTest(search: string): (folded: string, moreFolded?: string) => boolean {
  const words = foldText(search).split(/\s+/).filter(Boolean);
  return (folded, moreFolded = '') => words.every((word) => folded.includes(word) || moreFolded.includes(word));
}

/** A text passes when it holds every word of the search, in any order. */
export function searchTest(search: string): (text: string) => boolean {
  const matches = foldedSearchTest(search);
  return search ? (text) => matches(foldText(text)) : () => true;
}

/** Sorts by name, with "Block 2" before "Block 10". Keys are built once, as a collator is slow on 50,000 names. */
export function sortByName<Item extends { name: string }>(items: Iterable<Item>): Item[] {
  return Array.from(items, (item) => ({
    item,
    key: foldText(item.name).replace(/\d+/g, (digits) => digits.padStart(12, '0')),
  }))
    .sort((a, b) => (a.key < b.key ? -1 : a.key > b.key ? 1 : 0))
    .map(({ item }) => item);
}
