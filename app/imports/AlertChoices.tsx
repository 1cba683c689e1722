import { Fragment, type ReactNode } from 'react';

import { RecipientFields } from '@/components/rules/RecipientFields';
import { TemplateRules } from '@/components/rules/TemplateRules';
import { SectionHeader } from '@/components/ui/ListRow';
import type { NotificationPolicy } from '@/domain/alerts/schemas';
import type { Preview } from '@/domain/imports/calls';
import { countOf } from '@/domain/measures/format';
import { useTemplates } from '@/hooks/useTemplates';

import type { FinishingOptions } from './draft';

interface AlertChoicesProps {
  counts: Preview['template_counts'];
  finish: FinishingOptions & { audience: NotificationPolicy };
  onEdit(changes: FinishingOptions): void;
}

/** Who is told, and the rules that the templates of the new devices bring. */
export function AlertChoices({ counts, finish, onEdit }: AlertChoicesProps): ReactNode {
  const used = useTemplates().flatMap((template) => {
    const devices = counts.find((count) => count.template_id === template.id)?.devices;
    return devices ? { ...template, devices, rules: finish.rules?.[template.id] ?? template.rules } : [];
  });
  return (
    <>
      <SectionHeader title="Who is told" />
      <RecipientFields value={finish.audience} onChange={(audience) => onEdit({ audience })} />
      {used.map(({ id, name, devices, channels, rules }) => (
        <Fragment key={id}>
          <SectionHeader title={name} detail={countOf(devices, 'device')} />
          <TemplateRules
            channels={channels}
            rules={rules}
            onChange={(changed) => onEdit({ rules: { ...finish.rules, [id]: changed } })}
          />
        </Fragment>
      ))}
    </>
  );
}
