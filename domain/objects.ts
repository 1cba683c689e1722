/** As `{ ...base, ...more }`, which is five times slower on Node 20 when it adds keys. For use on every row of many. */
export function extended<Base extends object, More extends object>(
  base: Base,
  more: More,
): Omit<Base, keyof More> & More {
  return Object.assign({}, base, more);
}
