import { capitalize, memoize, uniq } from 'es-toolkit';

import { describeAlert, midSentence, watchedLabel, type WatchedMeasure } from '../alerts/describe';
import { SEVERITIES, type Alert, type NoticeKind, type Sender, type Severity, type Wording } from '../alerts/schemas';
import { countOf, formatValue } from '../measures/format';
import type { UnitSystem } from '../measures/units';

const MOST_LINES = { email: 20, push: 20, voice: 5 };
/** Two parts in UCS-2, which "°" needs. */
const SMS_LENGTH = 134;
/** What a gateway's settings put between the title, the text and the link. */
const SMS_SEPARATORS = 3;
const SMS_LEAST_WORDS = 50;
/** APNs, FCM and ntfy take 4,096 bytes, of which their own fields need some. */
const PUSH_BYTES = 3400;

/** Critical, so that it shows whether a critical alert would wake its reader. */
export const TEST_WORDING = {
  title: 'Test from Lapwing',
  text: 'Alerts sent this way will reach you.',
  severity: 'critical',
} as const;

/** An alert, or a rule that has gone blind, with all that a message says of it. */
export interface Subject extends Pick<Alert, 'name' | 'condition' | 'threshold' | 'severity' | 'value' | 'device_id'> {
  org_id: string;
  device_name: string;
  site_id: string;
  site_name: string;
  timezone: string;
  channel: WatchedMeasure | undefined;
  started_at: number;
  resolved_at: number | null;
  /** The channel's newest value. */
  latest: number | null;
}

export interface MessageContent {
  kind: NoticeKind;
  subjects: Subject[];
  units: UnitSystem;
  publicUrl: string;
  acknowledgeLink?: string;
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

function factsOf({ kind, units }: MessageContent, subject: Subject): string {
  const { channel, latest } = subject;
  if (kind === 'blind')
    return `The device reports, but sends no ${midSentence(watchedLabel(channel))}, so the rule ${subject.name} cannot warn you.`;
  const clock = siteClock(subject.timezone);
  const problem = `${channel ? `${watchedLabel(channel)}: ` : ''}${describeAlert(subject, channel, units)}`;
  const started = clock.format(subject.started_at);
  if (subject.resolved_at !== null) return `${problem} from ${started} until ${clock.format(subject.resolved_at)}.`;
  const moved = channel && latest !== null && latest !== subject.value;
  return `${problem} since ${started}.${moved ? ` Latest reading: ${formatValue(latest, channel, units)}.` : ''}`;
}

export function allOver(subjects: Pick<Subject, 'resolved_at'>[]): boolean {
  return subjects.every((subject) => subject.resolved_at !== null);
}

/** What is over wakes nobody. */
function severityOf(subjects: Subject[]): Severity {
  const open = subjects.filter((subject) => subject.resolved_at === null);
  return SEVERITIES.find((severity) => open.some((subject) => subject.severity === severity)) ?? 'info';
}

function headingOf({ kind, subjects }: MessageContent): string {
  if (kind === 'blind') return 'No data';
  if (allOver(subjects)) return 'Happened and cleared';
  const worst = capitalize(severityOf(subjects));
  if (kind === 'escalated') return `${worst}, unanswered`;
  return kind === 'reminder' ? `${worst}, still active` : worst;
}

function outlineOf(subjects: Subject[]): {
  what: string;
  device: string;
  site: string;
  devices: number;
  sites: number;
} {
  const [first] = subjects;
  const devices = new Set(subjects.map((subject) => subject.device_id)).size;
  const sites = new Set(subjects.map((subject) => subject.site_id)).size;
  const names = uniq(subjects.map(({ name }) => name));
  return {
    what: names.length > 1 ? `${names[0]} and ${names.length - 1} more` : names[0],
    device: devices > 1 ? countOf(devices, 'device') : first.device_name,
    site: sites > 1 ? countOf(sites, 'site') : first.site_name,
    devices,
    sites,
  };
}

function fullWording(content: MessageContent, mostLines: number): Wording {
  const { subjects, publicUrl } = content;
  const [first] = subjects;
  const { what, device, site, devices, sites } = outlineOf(subjects);
  const lines = subjects.slice(0, mostLines).map((subject) => {
    const where = sites > 1 ? `${subject.device_name} at ${subject.site_name}` : subject.device_name;
    return devices > 1 ? `${where} - ${factsOf(content, subject)}` : factsOf(content, subject);
  });
  if (subjects.length > mostLines) lines.push(`And ${countOf(subjects.length - mostLines, 'more', 'more')}.`);
  const oneSite = devices > 1 ? `sites/site/${first.site_id}` : `alerts/device/${first.device_id}`;
  return {
    title: `${headingOf(content)}: ${what} - ${device} at ${site}`,
    text: lines.join('\n'),
    link: `${publicUrl}/app/${sites > 1 ? 'alerts' : oneSite}?org=${first.org_id}`,
    severity: severityOf(subjects),
    acknowledge_link: content.acknowledgeLink,
  };
}

function pushWording(content: MessageContent, mostLines = MOST_LINES.push): Wording {
  const wording = fullWording(content, mostLines);
  const fits = new TextEncoder().encode(JSON.stringify(wording)).length <= PUSH_BYTES;
  return fits || mostLines === 0 ? wording : pushWording(content, Math.floor(mostLines / 2));
}

function shorten(text: string, length: number): string {
  return text.length <= length ? text : `${text.slice(0, length - 1).replace(/[\ud800-\udbff]$/, '')}…`;
}

/** Gives up the time, then the site, then the ends of names, until it fits in two parts with its link. */
function smsWording(content: MessageContent): Wording {
  const { kind, subjects, units, acknowledgeLink } = content;
  const [first] = subjects;
  const { what, device, site, devices } = outlineOf(subjects);
  const wanted = acknowledgeLink ?? `${content.publicUrl}/app/alerts`;
  const link = wanted.length <= SMS_LENGTH - SMS_SEPARATORS - SMS_LEAST_WORDS ? wanted : '';
  const room = SMS_LENGTH - SMS_SEPARATORS - link.length;

  const heading = headingOf(content);
  const fact =
    kind === 'blind' ? `No ${midSentence(watchedLabel(first.channel))}` : describeAlert(first, first.channel, units);
  const [time] = /\d\d:\d\d/.exec(siteClock(first.timezone).format(first.started_at)) ?? [];
  const facts = devices > 1 ? `${first.device_name}: ${fact}` : fact;
  const shortFacts = shorten(facts, Math.floor(room / 3));
  const nameRoom = room - shortFacts.length - `${heading}:  - `.length;
  const shortWhat = shorten(what, Math.max(nameRoom - device.length, Math.floor(nameRoom / 2)));
  const [title, text] = [
    [`${heading}: ${what} - ${device} at ${site}`, `${facts} ${first.resolved_at === null ? 'since' : 'at'} ${time}`],
    [`${heading}: ${what} - ${device} at ${site}`, facts],
    [`${heading}: ${what} - ${device}`, facts],
  ].find((parts) => parts.join('').length <= room) ?? [
    `${heading}: ${shortWhat} - ${shorten(device, nameRoom - shortWhat.length)}`,
    shortFacts,
  ];
  return { title, text, link, severity: severityOf(subjects), acknowledge_link: acknowledgeLink };
}

/** Says what, where, the value and since when, in the reader's units and the site's time. */
export function wordingOf(content: MessageContent, way: Sender): Wording {
  if (way === 'sms') return smsWording(content);
  return way === 'push' ? pushWording(content) : fullWording(content, MOST_LINES[way]);
}
