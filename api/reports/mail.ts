import { buffer } from 'node:stream/consumers';

import { sumBy } from 'es-toolkit';

import type { Mail } from '@/api/platform/mailer';
import { countSending } from '@/api/platform/sendingCap';
import type { Services } from '@/api/platform/services';
import { formatMoment } from '@/domain/graphs/timeAxis';

import type { BuiltFile } from './downloads';
import { readUnpacked } from './packedFiles';
import type { Building } from './reportFiles';

/** Once encoded, this stays under the 25 MB that large mail services accept. */
const MOST_ATTACHED_MB = 17;

async function compose({ publicUrl }: Services, building: Building, files: BuiltFile[]): Promise<Omit<Mail, 'to'>> {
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

/** Mails the files to each address on its own, and returns what went wrong, as sentences. */
export async function mailFiles(
  services: Services,
  building: Building,
  files: BuiltFile[],
  addresses: string[],
): Promise<{ sent: number; problems: string[] }> {
  const { mailer, database, settings, log } = services;
  if (addresses.length === 0) return { sent: 0, problems: [] };
  if (!mailer) return { sent: 0, problems: ['Not emailed: this server has no mail server set up.'] };
  if (sumBy(files, ({ size }) => size) > MOST_ATTACHED_MB * 1e6)
    return {
      sent: 0,
      problems: [`Not emailed: it is over ${MOST_ATTACHED_MB} MB. Download it, or shorten its range.`],
    };

  const mail = await compose(services, building, files);
  const sending = { org_id: building.report.org_id, channel: 'email', purpose: 'routine' } as const;
  const problems: string[] = [];
  let sent = 0;
  for (const to of addresses) {
    building.signal.throwIfAborted();
    if (!(await database.write((tx) => countSending(tx, settings, sending))).allowed) {
      problems.push(`Not sent to ${to}: the organisation has reached its limit of emails for this hour.`);
      continue;
    }
    try {
      await mailer.send({ ...mail, to }, building.signal);
      sent++;
    } catch (error) {
      building.signal.throwIfAborted();
      const { message, response } = error as Error & { response?: string };
      log.warn(`A report could not be mailed: ${message}`);
      // Each further address would wait out the same time-out.
      const unsent = response ? [to] : addresses.slice(addresses.indexOf(to));
      problems.push(
        `Not sent to ${unsent.join(', ')}: the mail server ${response ? `answered "${response}"` : 'could not be reached'}.`,
      );
      if (!response) break;
    }
  }
  return { sent, problems };
}
