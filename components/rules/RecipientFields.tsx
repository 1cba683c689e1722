import { xor } from 'es-toolkit';
import type { ReactNode } from 'react';

import { recipientWarnings, recipientIdsOf, sendersOf } from '@/domain/alerts/reach';
import {
  MAX_ESCALATION_STEPS,
  MIN_REPEAT_S,
  NOTIFY_WAYS,
  SENDERS,
  WAY_INFO,
  type NotificationPolicy,
  type EscalationStep,
  type Reach,
  type Recipients,
} from '@/domain/alerts/schemas';
import { useUser } from '@/hooks/useSession';

import { Button, IconButton } from '../ui/Button';
import { Chip } from '../ui/Choices';
import { Card, Column, Row } from '../ui/Layout';
import { MultiSelect } from '../ui/Select';
import { Notice } from '../ui/States';
import { Text } from '../ui/Text';
import { Field, type FieldProps } from '../ui/TextField';
import { DurationField } from './DurationField';
import { useReach } from './useDefaultPolicy';

const USUAL_STEP_S = 600;

interface Editing<Value> {
  value: Value;
  onChange(value: Value): void;
}

type Ways = Recipients['notify'];

function WayChips({
  ways,
  value,
  onChange,
  ...field
}: FieldProps & Editing<Ways> & { ways: Readonly<Ways> }): ReactNode {
  return (
    <Field {...field}>
      <Row wrap role="group" aria-label={field.label} style={{ rowGap: 0 }}>
        {ways.map((way) => (
          <Chip
            key={way}
            label={WAY_INFO[way].label}
            icon={WAY_INFO[way].icon}
            selected={value.includes(way)}
            onPress={() => onChange(xor(value, [way]))}
          />
        ))}
      </Row>
    </Field>
  );
}

function PeopleSelect(props: FieldProps & Editing<string[]>): ReactNode {
  const user = useUser();
  const people = useReach().data?.recipients ?? (user ? [{ id: user.id, name: user.display_name }] : []);
  const options = people.map(({ id, name }) => ({
    value: id,
    label: name,
    detail: id === user?.id ? 'You' : undefined,
  }));
  return <MultiSelect {...props} placeholder="Nobody" options={options} />;
}

/** Ten minutes on, the next colleague, in the loudest way that is set up. */
function proposedStep(policy: NotificationPolicy, reach: Reach | undefined): EscalationStep {
  const told = recipientIdsOf(policy);
  const colleague = reach?.recipients.find(({ id }) => !told.includes(id));
  return {
    after_s: (policy.escalation?.at(-1)?.after_s || 0) + USUAL_STEP_S,
    notify: [SENDERS.findLast((way) => reach?.senders[way]) ?? 'email'],
    recipient_user_ids: colleague ? [colleague.id] : policy.recipient_user_ids,
  };
}

function StepFields({
  title,
  value,
  onChange,
  onRemove,
}: Editing<EscalationStep> & { title: string; onRemove(): void }): ReactNode {
  return (
    <Card role="group" aria-label={title}>
      <Row style={{ justifyContent: 'space-between', marginVertical: -8 }}>
        <Text variant="strong">{title}</Text>
        <IconButton icon="close" colour="muted" label={`Remove ${title.toLowerCase()}`} onPress={onRemove} />
      </Row>
      <DurationField
        label="If nobody answers in"
        hint="Counted from when the alert opens."
        value={value.after_s}
        onChange={(seconds) => onChange({ ...value, after_s: seconds })}
      />
      <PeopleSelect
        label="Also tell"
        error={value.recipient_user_ids.length === 0 ? 'Choose at least one person' : undefined}
        value={value.recipient_user_ids}
        onChange={(ids) => onChange({ ...value, recipient_user_ids: ids })}
      />
      <WayChips
        label="By"
        error={value.notify.length === 0 ? 'Choose at least one way' : undefined}
        ways={SENDERS}
        value={value.notify}
        onChange={(notify) => onChange({ ...value, notify })}
      />
    </Card>
  );
}

interface RecipientFieldsProps extends Editing<NotificationPolicy> {
  /** Where the device is, to warn of viewers who cannot see it. */
  siteId?: string;
}

/** Who is told and how, at once and if nobody answers, with a warning for everyone who would not be reached. */
export function RecipientFields({ value, onChange, siteId }: RecipientFieldsProps): ReactNode {
  const { data: reach } = useReach();
  const warnings = reach ? recipientWarnings(value, reach, siteId) : [];
  const leavesApp = sendersOf(value).length > 0;
  const steps = value.escalation ?? [];
  const replaceStep = (index: number, ...replacement: EscalationStep[]): void =>
    onChange({ ...value, escalation: [...steps.slice(0, index), ...replacement, ...steps.slice(index + 1)] });
  return (
    <Column>
      <WayChips
        label="Notify by"
        hint={leavesApp ? undefined : 'Nobody is told outside the app.'}
        ways={NOTIFY_WAYS}
        value={value.notify}
        onChange={(notify) => onChange({ ...value, notify })}
      />
      {leavesApp && (
        <PeopleSelect
          label="Recipients"
          value={value.recipient_user_ids}
          onChange={(ids) => onChange({ ...value, recipient_user_ids: ids })}
        />
      )}
      {(leavesApp || steps.length > 0) && (
        <DurationField
          label="Repeat every"
          hint="Until someone acknowledges or snoozes the alert."
          least={MIN_REPEAT_S}
          value={value.repeat_s}
          onChange={(seconds) => onChange({ ...value, repeat_s: seconds })}
        />
      )}
      {steps.map((step, index) => (
        <StepFields
          key={index}
          title={`Escalation ${index + 1}`}
          value={step}
          onChange={(changed) => replaceStep(index, changed)}
          onRemove={() => replaceStep(index)}
        />
      ))}
      {warnings.length > 0 && <Notice tone="warning" text={warnings.join('\n')} />}
      {steps.length < MAX_ESCALATION_STEPS && (
        <Button
          kind="secondary"
          icon="account-arrow-up-outline"
          label="If nobody answers, also tell…"
          onPress={() => replaceStep(steps.length, proposedStep(value, reach))}
        />
      )}
    </Column>
  );
}
