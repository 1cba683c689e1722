export function AlertWatcher(): null {
  return null;
}
