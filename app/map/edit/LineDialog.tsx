import type { ReactNode } from 'react';

import { FormText } from '@/components/form/Fields';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Choices';
import { Dialog } from '@/components/ui/Dialog';
import { Row } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/States';
import { Field } from '@/components/ui/TextField';
import { SPACE } from '@/constants/theme';
import { LINE_KIND_NAMES, LINE_KINDS } from '@/domain/lines/kinds';
import { lineSchema, type Line } from '@/domain/lines/schemas';
import { useAppForm } from '@/hooks/useAppForm';

const namingSchema = lineSchema.pick({ name: true, kind: true });

interface LineDialogProps {
  /** Absent for a new line. */
  line?: Line;
  onSave(fields: Pick<Line, 'name' | 'kind'>): Promise<unknown>;
  onClose(): void;
}

export function LineDialog({ line, onSave, onClose }: LineDialogProps): ReactNode {
  const form = useAppForm(namingSchema, { name: line?.name ?? '', kind: line?.kind ?? 'track' }, onSave);
  const chosen = form.watch('kind');
  return (
    <Dialog
      title={line ? 'Edit line' : 'Name the line'}
      onClose={onClose}
      footer={<Button fill label={line ? 'Save' : 'Add line'} busy={form.busy} onPress={form.submit} />}
    >
      <FormText form={form} name="name" label="Name" autoFocus={!line} onSubmitEditing={form.submit} />
      <Field label="Kind">
        <Row wrap gap="none" style={{ columnGap: SPACE.s }}>
          {LINE_KIND_NAMES.map((kind) => (
            <Chip
              key={kind}
              {...LINE_KINDS[kind]}
              selected={kind === chosen}
              onPress={() => form.setValue('kind', kind)}
            />
          ))}
        </Row>
      </Field>
      {!!form.problem && <Notice tone="alarm" text={form.problem} />}
    </Dialog>
  );
}
