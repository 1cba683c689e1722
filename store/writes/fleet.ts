import { copyRule, setDeviceRecipients } from '@/domain/alerts/bulkCalls';
import type { NotificationPolicy, Severity } from '@/domain/alerts/schemas';
import type { BodyOf } from '@/domain/call';
import { updateDevices } from '@/domain/devices/calls';
import { countOf } from '@/domain/measures/format';

import { replica } from '../estate/replica';
import { store } from '../index';
import { offerClosed, type RepeatableEdit } from '../offer/slice';
import { afterRuleSaved } from '../platform/push';
import { submit } from '../queue/sender';
import { toastShown } from '../toasts/slice';
import { changeDevices } from './devices';
import { answerQuestions } from './questions';

const named = (ids: string[]): string => countOf(ids.length, 'device');

export function tellOfChange(devicesName: string, { pending }: { pending: boolean }): void {
  store.dispatch(
    pending ? toastShown(`The change to ${devicesName} is pending.`, 'info') : toastShown(`${devicesName} changed.`),
  );
}

export async function applyTemplate(
  body: BodyOf<typeof updateDevices> & { audience: NotificationPolicy },
): Promise<void> {
  const label = `Apply a template to ${named(body.ids)}`;
  tellOfChange(named(body.ids), await submit(updateDevices, { body }, { label }));
  void afterRuleSaved(body.audience);
}

export async function saveDeviceRecipients(
  ids: string[],
  severities: Severity[],
  policy: NotificationPolicy,
): Promise<void> {
  const body = { ...policy, escalation: policy.escalation ?? [], device_ids: ids, severities };
  const label = `Choose who is told about ${named(ids)}`;
  tellOfChange(named(ids), await submit(setDeviceRecipients, { body }, { label }));
  void afterRuleSaved(policy);
}

function submitFor(ids: string[], edit: RepeatableEdit): Promise<{ pending: boolean }> {
  if (edit.kind === 'channels') return changeDevices(ids, { channel_edits: edit.edits });
  if (edit.kind === 'field') {
    const devices = ids.flatMap((id) => replica.maps.devices.get(id) ?? []);
    return answerQuestions(devices, [edit.answer]);
  }
  const input = { params: { id: edit.id }, body: { device_ids: ids, edit: edit.edit } };
  return submit(copyRule, input, { label: `Copy the rule ${edit.name} to ${named(ids)}` });
}

export async function repeatEdit(edit: RepeatableEdit, ids: string[]): Promise<void> {
  tellOfChange(named(ids), await submitFor(ids, edit));
  store.dispatch(offerClosed());
}
