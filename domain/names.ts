/** "Ana, Ben and Caz". */
export function listOf(names: string[]): string {
  return names.length > 1 ? `${names.slice(0, -1).join(', ')} and ${names[names.length - 1]}` : names.join();
}

/** "Probe 1, Probe 2 and 7 more". Give `total` when `names` holds only the first few. */
export function shortListOf(names: string[], most: number, total = names.length): string {
  const shown = names.slice(0, most);
  return shown.join(', ') + (total > most ? ` and ${total - shown.length} more` : '');
}
