let offset = 0;

/** The time on the server's clock, so that a phone that is set wrong shows no stale value as fresh. */
export function serverNow(): number {
  return Date.now() + offset;
}

export function noteServerTime(now: number): void {
  offset = now - Date.now();
}
