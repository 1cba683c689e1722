import { capitalize, memoize, uniq } from 'es-toolkit';

import { countOf, formatValue } from '../measures/format';
import type { UnitSystem } from '../measures/units';
import { describeAlert, midSentence, watchedLabel, type Watched } from './describe';
import { SEVERITIES, type Alert, type NoticeKind, type Wording } from './schemas';

const MOST_LINES = 20;

export const TEST_WORDING = { title: 'Test from Lapwing', text: 'Alerts sent this way will reach you.' };

/** An alert, or a rule that has gone blind, with all that a message says of it. */
export interface Subject extends Pick<Alert, 'name' | 'condition' | 'threshold' | 'severity' | 'value' | 'device_id'> {
  org_id: string;
  device_name: string;
  site_id: string;
  site_name: string;
  timezone: string;
  channel: Watched | undefined;
  opened_at: number;
  resolved_at: number | null;
  /** The channel's newest value. */
  latest: number | null;
}

const siteClock = memoize(
  (timeZone: string) =>
    new Intl.DateTimeFormat('en-GB', {
      timeZone,
      day: 'numeric',
      month: 'short',
      hour: '2-digit',
      minute: '2-digit',
      timeZoneName: 'short',
    }),
  { getCacheKey: (timeZone) => timeZone.toLowerCase() },
);

function factsOf(kind: NoticeKind, subject: Subject, units: UnitSystem): string {
  const { channel, latest } = subject;
  if (kind === 'blind')
    return `The device reports, but sends no ${midSentence(watchedLabel(channel))}, so the rule ${subject.name} cannot warn you.`;
  const clock = siteClock(subject.timezone);
  const problem = `${channel ? `${watchedLabel(channel)}: ` : ''}${describeAlert(subject, channel, units)}`;
  const opened = clock.format(subject.opened_at);
  if (subject.resolved_at !== null) return `${problem} from ${opened} until ${clock.format(subject.resolved_at)}.`;
  const moved = channel && latest !== null && latest !== subject.value;
  return `${problem} since ${opened}.${moved ? ` Latest reading: ${formatValue(latest, channel, units)}.` : ''}`;
}

function headingOf(kind: NoticeKind, subjects: Subject[]): string {
  if (kind === 'blind') return 'No data';
  if (subjects.every((subject) => subject.resolved_at !== null)) return 'Happened and cleared';
  const worst = SEVERITIES.find((severity) => subjects.some((subject) => subject.severity === severity)) ?? 'info';
  return kind === 'reminder' ? `${capitalize(worst)}, still active` : capitalize(worst);
}

/** Says what, where, the value and since when, in the reader's units and the site's time. The subjects share a site. */
export function wordingOf(kind: NoticeKind, subjects: Subject[], units: UnitSystem, publicUrl: string): Wording {
  const [first] = subjects;
  const deviceCount = new Set(subjects.map((subject) => subject.device_id)).size;
  const names = uniq(subjects.map(({ name }) => name));
  const what = names.length > 1 ? `${names[0]} and ${names.length - 1} more` : names[0];
  const where = `${deviceCount > 1 ? countOf(deviceCount, 'device') : first.device_name} at ${first.site_name}`;
  const lines = subjects
    .slice(0, MOST_LINES)
    .map((subject) => `${deviceCount > 1 ? `${subject.device_name} - ` : ''}${factsOf(kind, subject, units)}`);
  if (subjects.length > MOST_LINES) lines.push(`And ${subjects.length - MOST_LINES} more.`);
  const screen = deviceCount > 1 ? `sites/site/${first.site_id}` : `alerts/device/${first.device_id}`;
  return {
    title: `${headingOf(kind, subjects)}: ${what} - ${where}`,
    text: lines.join('\n'),
    link: `${publicUrl}/app/${screen}?org=${first.org_id}`,
  };
}
