import type { ReactNode } from 'react';

import { SectionHeader } from '@/components/ui/ListRow';
import { Select } from '@/components/ui/Select';
import type { Preview } from '@/domain/imports/calls';
import { countOf } from '@/domain/measures/format';
import { useTemplateOptions } from '@/hooks/useTemplates';

import type { Choices } from './draft';

interface TemplateChoicesProps {
  preview: Preview;
  choices: Choices;
  onChoose(choices: Choices): void;
}

export function TemplateChoices({ preview, choices, onChoose }: TemplateChoicesProps): ReactNode {
  const { unknown_templates: unknown, rows_without_template: without } = preview;
  const options = [
    { value: null, label: 'No template', detail: 'No channels or alert rules for now' },
    ...useTemplateOptions(),
  ];
  return (
    <>
      {without + unknown.length > 0 && <SectionHeader title="Templates" />}
      {unknown.map((name) => (
        <Select
          key={name}
          label={`Template for "${name}"`}
          options={options}
          value={choices.templates?.[name]}
          hint="No template has this name."
          onChange={(id) => onChoose({ templates: { ...choices.templates, [name]: id } })}
        />
      ))}
      {without > 0 && (
        <Select
          label={`Template for ${countOf(without, 'device')} without one`}
          hint="A template brings channels and alert rules."
          options={options}
          value={choices.template_id ?? null}
          onChange={(id) => onChoose({ template_id: id ?? undefined })}
        />
      )}
    </>
  );
}
