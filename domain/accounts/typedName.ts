/** Forgives letter case, and the curly apostrophe that a phone's keyboard types. */
export function isSameName(typed: string, name: string): boolean {
  const plain = (text: string): string =>
    text.normalize().trim().replace(/\s+/g, ' ').replace(/[‘’]/g, "'").toLowerCase();
  return plain(typed) === plain(name);
}
