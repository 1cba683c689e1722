import { xor } from 'es-toolkit';
import type { ReactNode } from 'react';

import { audienceWarnings, sendersOf } from '@/domain/alerts/reach';
import { NOTIFY_WAYS, WAY_INFO, type Audience } from '@/domain/alerts/schemas';
import { useUser } from '@/hooks/useSession';

import { Chip } from '../ui/Choices';
import { Column, Row } from '../ui/Layout';
import { MultiSelect, Select } from '../ui/Select';
import { Notice } from '../ui/States';
import { Field } from '../ui/TextField';
import { periodOptions } from './periods';
import { useReach } from './useDefaultAudience';

const REPEAT_MINUTES = [5, 15, 30, 60, 240, 720, 1440];

interface AudienceFieldsProps {
  value: Audience;
  onChange(value: Audience): void;
  /** Where the device is, to warn of viewers who cannot see it. */
  siteId?: string;
}

/** Who is told and how, with a warning for everyone who would not be reached. */
export function AudienceFields({ value, onChange, siteId }: AudienceFieldsProps): ReactNode {
  const user = useUser();
  const { data: reach } = useReach();
  const people = reach?.recipients ?? (user ? [{ id: user.id, name: user.display_name }] : []);
  const warnings = reach ? audienceWarnings(value, reach, siteId) : [];
  const leavesApp = sendersOf(value).length > 0;
  return (
    <Column>
      <Field label="Notify by" hint={leavesApp ? undefined : 'Nobody is told outside the app.'}>
        <Row wrap role="group" aria-label="Notify by" style={{ rowGap: 0 }}>
          {NOTIFY_WAYS.map((way) => (
            <Chip
              key={way}
              label={WAY_INFO[way].label}
              icon={WAY_INFO[way].icon}
              selected={value.notify.includes(way)}
              onPress={() => onChange({ ...value, notify: xor(value.notify, [way]) })}
            />
          ))}
        </Row>
      </Field>
      {warnings.length > 0 && <Notice tone="warning" text={warnings.join('\n')} />}
      {leavesApp && (
        <>
          <MultiSelect
            label="Recipients"
            placeholder="Nobody"
            options={people.map(({ id, name }) => ({
              value: id,
              label: name,
              detail: id === user?.id ? 'You' : undefined,
            }))}
            value={value.recipient_user_ids}
            onChange={(ids) => onChange({ ...value, recipient_user_ids: ids })}
          />
          <Select
            label="Repeat every"
            hint="Until someone acknowledges or snoozes the alert."
            options={periodOptions(REPEAT_MINUTES, value.repeat_s)}
            value={value.repeat_s}
            onChange={(seconds) => onChange({ ...value, repeat_s: seconds })}
          />
        </>
      )}
    </Column>
  );
}
