import { uniqBy } from 'es-toolkit';

import { sendersOf } from '../alerts/reach';
import type { NoticeKind, Recipients, Sender, Trigger } from '../alerts/schemas';

/** One person, in one way. */
export interface Destination {
  user_id: string;
  way: Sender;
}

/** An alert, or a rule that has gone blind. */
export interface NoticeSubject extends Pick<Trigger, 'name' | 'condition' | 'severity'> {
  org_id: string;
  rule_id: string;
  alert_id: string | null;
  repeat_s: number;
}

/** Something that people are to hear of. Notices become messages, several to one where they are alike. */
export interface Notice {
  kind: NoticeKind;
  subject: NoticeSubject;
  destinations: Destination[];
  /** Why it is only recorded, and not sent. */
  mutedBecause?: string;
}

export function destinationKey({ user_id: userId, way }: Destination): string {
  return `${userId} ${way}`;
}

export function destinationsOf(lists: Recipients[]): Destination[] {
  const all = lists.flatMap((list) =>
    sendersOf(list).flatMap((way) => list.recipient_user_ids.map((user_id) => ({ user_id, way }))),
  );
  return uniqBy(all, destinationKey);
}
