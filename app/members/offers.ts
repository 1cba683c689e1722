import { formatTime } from '@/domain/clockText';

/** How an invitation or a share code that nobody has accepted stands. */
export function describeOffer(expiresAt: string, now: number): string {
  return Date.parse(expiresAt) > now
    ? `Not accepted yet, open until ${formatTime(expiresAt, 'day')}`
    : 'Expired before it was accepted';
}
