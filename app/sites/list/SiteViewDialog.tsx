import type { ReactNode } from 'react';

import { STATUS_OPTIONS, USE_OPTIONS } from '@/components/options';
import { Button } from '@/components/ui/Button';
import { Segmented } from '@/components/ui/Choices';
import { Dialog } from '@/components/ui/Dialog';
import { Field } from '@/components/ui/TextField';
import { countOf } from '@/domain/measures/format';
import { DEFAULT_SITE_VIEW, type SiteView } from '@/domain/sites/listing';

import { ChipsField } from '../shared/ChipsField';

const ORDERS = [
  { value: 'worst', label: 'Worst first' },
  { value: 'name', label: 'Name' },
] as const;

const SECTIONS = [
  { value: 'project', label: 'Project' },
  { value: 'location', label: 'Location' },
  { value: 'use', label: 'Use' },
  { value: 'none', label: 'None' },
] as const;

interface SiteViewDialogProps {
  view: SiteView;
  shownCount: number;
  onChange(view: SiteView): void;
  onClose(): void;
}

export function SiteViewDialog({ view, shownCount, onChange, onClose }: SiteViewDialogProps): ReactNode {
  const footer = (
    <>
      <Button fill kind="secondary" label="Reset" onPress={() => onChange(DEFAULT_SITE_VIEW)} />
      <Button fill label={`Show ${countOf(shownCount, 'site')}`} onPress={onClose} />
    </>
  );
  return (
    <Dialog title="Sort and filter" footer={footer} onClose={onClose}>
      <Field label="Sort by">
        <Segmented
          label="Sort by"
          options={ORDERS}
          value={view.order}
          onChange={(order) => onChange({ ...view, order })}
        />
      </Field>
      <Field label="Sections">
        <Segmented
          label="Sections"
          options={SECTIONS}
          value={view.sections}
          onChange={(sections) => onChange({ ...view, sections })}
        />
      </Field>
      <ChipsField
        label="Has a device with the status"
        options={STATUS_OPTIONS}
        value={view.statuses}
        onChange={(statuses) => onChange({ ...view, statuses })}
      />
      <ChipsField
        label="Used for"
        options={USE_OPTIONS}
        value={view.uses}
        onChange={(uses) => onChange({ ...view, uses })}
      />
    </Dialog>
  );
}
