import { Fragment, type ReactNode } from 'react';

import { AudienceFields } from '@/components/rules/AudienceFields';
import { TemplateRules } from '@/components/rules/TemplateRules';
import { SectionHeader } from '@/components/ui/ListRow';
import { Select } from '@/components/ui/Select';
import type { Audience } from '@/domain/alerts/schemas';
import type { Preview } from '@/domain/imports/calls';
import { countOf } from '@/domain/measures/format';
import { USES } from '@/domain/sites/uses';
import { useTemplates } from '@/hooks/useTemplates';

import type { Choices, Finish } from './draft';

interface AlertChoicesProps {
  preview: Preview;
  choices: Choices;
  finish: Finish & { audience: Audience };
  onChoose(choices: Choices): void;
  onEdit(changes: Finish): void;
}

/** The templates of new devices, the rules that those bring, and who is told. */
export function AlertChoices({ preview, choices, finish, onChoose, onEdit }: AlertChoicesProps): ReactNode {
  const { template_counts: counts, unknown_templates: unknown, rows_without_template: without } = preview;
  const templates = useTemplates();
  const options = [
    { value: null, label: 'No template', detail: 'No channels or alert rules for now' },
    ...templates.map(({ id, name, use }) => ({ value: id, label: name, detail: use ? USES[use].label : 'Your own' })),
  ];
  const used = templates.flatMap((template) => {
    const devices = counts.find((count) => count.template_id === template.id)?.devices;
    return devices ? { ...template, devices, rules: finish.rules?.[template.id] ?? template.rules } : [];
  });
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
      {used.map(({ id, name, devices, channels, rules }) => (
        <Fragment key={id}>
          <SectionHeader title={`${name} rules`} detail={countOf(devices, 'device')} />
          <TemplateRules
            channels={channels}
            rules={rules}
            onChange={(changed) => onEdit({ rules: { ...finish.rules, [id]: changed } })}
          />
        </Fragment>
      ))}
      {used.some(({ rules }) => rules.length > 0) && (
        <>
          <SectionHeader title="Who is told" />
          <AudienceFields value={finish.audience} onChange={(audience) => onEdit({ audience })} />
        </>
      )}
    </>
  );
}
