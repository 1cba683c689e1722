import type { ReactNode } from 'react';

import { FormText } from '@/components/form/Fields';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Notice } from '@/components/ui/States';
import { areaSchema, type Area, type Site } from '@/domain/sites/schemas';
import { useAppForm } from '@/hooks/useAppForm';
import { addArea } from '@/store/writes/sites';

const namingSchema = areaSchema.pick({ name: true, purpose: true });

interface NewAreaProps {
  site: Site;
  outline: Partial<Pick<Area, 'geometry' | 'circle'>>;
  onAdded(id: string): void;
  onClose(): void;
}

export function NewAreaDialog({ site, outline, onAdded, onClose }: NewAreaProps): ReactNode {
  const form = useAppForm(namingSchema, { name: '', purpose: '' }, async (fields) =>
    onAdded(await addArea({ ...fields, ...outline, site_id: site.id })),
  );
  return (
    <Dialog
      title="Name the area"
      onClose={onClose}
      footer={<Button fill label="Add area" busy={form.busy} onPress={form.submit} />}
    >
      <FormText form={form} name="name" label="Name" autoFocus onSubmitEditing={form.submit} />
      <FormText
        form={form}
        name="purpose"
        label={site.use === 'agriculture' ? 'Crop' : 'Purpose'}
        hint="Optional"
        onSubmitEditing={form.submit}
      />
      {!!form.problem && <Notice tone="alarm" text={form.problem} />}
    </Dialog>
  );
}
