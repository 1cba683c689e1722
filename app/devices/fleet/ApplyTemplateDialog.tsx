import { useMemo, useState, type ReactNode } from 'react';

import { RecipientFields } from '@/components/rules/RecipientFields';
import { useDefaultPolicy } from '@/components/rules/useDefaultPolicy';
import { ConfirmDialog } from '@/components/ui/Dialog';
import { Card } from '@/components/ui/Layout';
import { IconTile, ListRow, SectionHeader } from '@/components/ui/ListRow';
import { Select } from '@/components/ui/Select';
import { Loading, Notice } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import type { NotificationPolicy } from '@/domain/alerts/schemas';
import type { TemplateAnswer } from '@/domain/devices/pairing';
import { questionsSignature } from '@/domain/devices/questions';
import type { TemplatePreview } from '@/domain/devices/templatePreview';
import { countOf, withThousands } from '@/domain/measures/format';
import { useTemplateOptions } from '@/hooks/useTemplates';
import { applyTemplate } from '@/store/writes/fleet';

import { FieldChoices } from '../FieldChoices';
import { useTemplatePreview } from './useTemplatePreview';

const EFFECT_STYLES = {
  added: { name: 'plus', colour: 'ok' },
  changed: { name: 'pencil', colour: 'info' },
  warning: { name: 'alert', colour: 'warning' },
} as const;

function Effects({ effects, total }: Pick<TemplatePreview, 'effects'> & { total: number }): ReactNode {
  if (effects.length === 0) return <Notice tone="ok" text="Their channels and rules already match this template." />;
  return (
    <>
      <SectionHeader title="What will change" detail="Devices" />
      <Card flush>
        {effects.map(({ kind, title, detail, count }) => (
          <ListRow
            key={title + detail}
            leading={<IconTile {...EFFECT_STYLES[kind]} />}
            title={title}
            detail={detail}
            trailing={
              <Text variant="small" colour="muted">
                {count === total ? 'All' : withThousands(count)}
              </Text>
            }
          />
        ))}
      </Card>
    </>
  );
}

interface ApplyTemplateProps {
  devices: { id: string }[];
  onChanged?(): void;
  onClose(): void;
}

export function ApplyTemplateDialog({ devices, onChanged, onClose }: ApplyTemplateProps): ReactNode {
  const ids = useMemo(() => devices.map(({ id }) => id), [devices]);
  const usualPolicy = useDefaultPolicy();
  const [templateId, setTemplateId] = useState<string>();
  const [policy = usualPolicy, setPolicy] = useState<NotificationPolicy>();
  const [answered, setAnswered] = useState<Record<string, TemplateAnswer>>({});
  const answers = useMemo(() => Object.values(answered), [answered]);
  const { preview, failure, loading } = useTemplatePreview(ids, templateId, answers);

  return (
    <ConfirmDialog
      title={`Template for ${countOf(ids.length, 'device')}`}
      confirmLabel="Apply"
      cancelLabel="Not now"
      disabled={!preview || loading}
      onConfirm={() => applyTemplate({ ids, template_id: templateId, answers, audience: policy }).then(onChanged)}
      onClose={onClose}
    >
      <Select
        label="Template"
        hint="It brings alert rules. Every channel and reading is kept."
        options={useTemplateOptions()}
        value={templateId}
        onChange={setTemplateId}
      />
      {loading && !preview && <Loading />}
      {failure && (
        <Notice tone="alarm" text={failure.status === 0 ? 'The preview needs a connection.' : failure.message} />
      )}
      {preview?.questions.map(({ values, ...question }) => {
        const signature = questionsSignature([question]);
        const among = question.candidates.map(({ key }) => key);
        return (
          <FieldChoices
            key={signature}
            question={question}
            values={values}
            answer={answered[signature]}
            onAnswer={(answer) => setAnswered({ ...answered, [signature]: { ...answer, among } })}
          />
        );
      })}
      {preview && <Effects effects={preview.effects} total={ids.length} />}
      {preview?.adds_rules && (
        <>
          <SectionHeader title="Who the new rules tell" />
          <RecipientFields value={policy} onChange={setPolicy} />
        </>
      )}
    </ConfirmDialog>
  );
}
