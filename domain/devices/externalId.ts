const SEPARATORS = /[ :-]/g;
/** A DevEUI or a MAC address. */
const HARDWARE_ADDRESS = /^([0-9a-f]{12}|[0-9a-f]{16})$/;

/** The form in which external ids are compared. Labels print a DevEUI in pairs: `A8 40 41 …`, `a8:40:41:…`. */
export function foldExternalId(id: string): string {
  const lowerCase = id.trim().toLowerCase();
  const joined = lowerCase.replace(SEPARATORS, '');
  return HARDWARE_ADDRESS.test(joined) ? joined : lowerCase;
}
