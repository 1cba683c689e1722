import dayjs from 'dayjs';

/** How an invitation or a share code that nobody has accepted stands. */
export function describeOffer(expiresAt: string, now: number): string {
  return Date.parse(expiresAt) > now
    ? `Not accepted yet, open until ${dayjs(expiresAt).format('D MMM')}`
    : 'Expired before it was accepted';
}
