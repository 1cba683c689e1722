import { buffer } from 'node:stream/consumers';

import { sumBy } from 'es-toolkit';

import type { Mail } from '@/api/platform/mailer';
import { countSending } from '@/api/platform/sendingCap';
import type { Services } from '@/api/platform/services';
import { formatMoment } from '@/domain/clockText';

import type { BuiltFile } from '../downloads/downloads';
import { readUnpacked } from '../downloads/packedFiles';
import type { BuildContext } from './buildEdition';

/** Once encoded, this stays under the 25 MB that large mail services accept. */
const MOST_ATTACHED_MB = 17;

async function compose({ publicUrl }: Services, building: BuildContext, files: BuiltFile[]): Promise<Omit<Mail, 'to'>> {
  const { database, report, orgName, time } = building;
  return {
    subject: `${report.name}, ${formatMoment(time, report.timezone)}`,
    text: [
      `The report "${report.name}" from ${orgName} is attached.`,
      `Members can find earlier runs at ${publicUrl}/app/more/report/${report.id}?org=${report.org_id}`,
      `To stop receiving it, ask ${orgName} to take your address off the report.`,
    ].join('\n\n'),
    attachments: await Promise.all(
      files.map(async ({ id, name }) => ({ filename: name, content: await buffer(readUnpacked(database.read, id)) })),
    ),
  };
}

interface Mailing {
  addresses: string[];
  /** Called as soon as an address needs no further try: it has the mail, or was refused for good. */
  settle(address: string, refusal: string | null): Promise<void>;
}

export interface MailFailure {
  sentence: string;
  mayPass?: boolean;
}

/** Mails the files to each address on its own, and returns what kept any from being settled. */
export async function mailFiles(
  services: Services,
  building: BuildContext,
  files: BuiltFile[],
  { addresses, settle }: Mailing,
): Promise<MailFailure[]> {
  const { mailer, database, settings, log } = services;
  if (addresses.length === 0) return [];
  if (!mailer) return [{ sentence: 'Not emailed: this server has no mail server set up.' }];
  if (sumBy(files, ({ size }) => size) > MOST_ATTACHED_MB * 1e6)
    return [{ sentence: `Not emailed: it is over ${MOST_ATTACHED_MB} MB. Download it, or shorten its range.` }];

  const mail = await compose(services, building, files);
  const sending = { org_id: building.report.org_id, channel: 'email', purpose: 'routine' } as const;
  const failures: MailFailure[] = [];
  for (const [index, to] of addresses.entries()) {
    // Each further address would meet the same cap, or wait out the same time-out.
    const stop = (cause: string): MailFailure[] => [
      ...failures,
      { sentence: `Not sent to ${addresses.slice(index).join(', ')}: ${cause}.`, mayPass: true },
    ];
    const { allowed } = await database.write((tx) => countSending(tx, settings, sending));
    if (!allowed) return stop('the organisation has reached its limit of emails for this hour');
    let refusal = null;
    try {
      await mailer.send({ ...mail, to }, building.signal);
    } catch (error) {
      building.signal.throwIfAborted();
      const { message, response } = error as Error & { response?: string };
      log.warn(`A report could not be mailed: ${message}`);
      if (!response) return stop('the mail server could not be reached');
      refusal = `Not sent to ${to}: the mail server answered "${response}".`;
      if (!response.startsWith('5')) {
        failures.push({ sentence: refusal, mayPass: true });
        continue;
      }
    }
    await settle(to, refusal);
  }
  return failures;
}
