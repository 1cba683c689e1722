import { useMemo, type ReactNode } from 'react';

import { USE_OPTIONS, useSiteOptions } from '@/components/options';
import type { Option } from '@/components/ui/Choices';
import { SectionHeader } from '@/components/ui/ListRow';
import { Select } from '@/components/ui/Select';
import { NEAREST_SITE } from '@/domain/imports/calls';
import { NEAREST_WITHIN_KM, siteNameOfFile } from '@/domain/imports/fields';
import { USE_NAMES } from '@/domain/sites/uses';

import type { Choices, Draft, FinishingOptions, Previewed } from './draft';

interface SiteChoicesProps {
  draft: Draft;
  result: Previewed;
  finish: FinishingOptions;
  onChoose(choices: Choices): void;
  onEdit(changes: FinishingOptions): void;
}

export function SiteChoices({
  draft: { kind, file, choices },
  result,
  finish,
  onChoose,
  onEdit,
}: SiteChoicesProps): ReactNode {
  const sites = useSiteOptions();
  const options = useMemo((): Option<string>[] => {
    const own = { value: '', label: `A site named "${siteNameOfFile(file.name)}"`, icon: 'plus' } as const;
    const nearest = {
      value: NEAREST_SITE,
      label: 'The nearest site to each',
      detail: `Within ${NEAREST_WITHIN_KM} km`,
      icon: 'map-marker-radius',
    } as const;
    return sites.length > 0 ? [own, nearest, ...sites] : [own];
  }, [sites, file]);
  const asksSite = kind !== 'sites' && result.preview.rows_without_site > 0;
  const asksUse = !result.mapping.use && !!(kind === 'sites' ? result.created : result.also_created.sites);
  const usesTemplates = result.preview.template_counts.some((count) => count.template_id);
  return (
    <>
      {(asksSite || asksUse) && <SectionHeader title="Sites" />}
      {asksSite && (
        <Select
          label={result.mapping.site ? 'Site for rows that name none' : 'Put them on'}
          options={options}
          value={(sites.length > 0 && choices.site_id) || ''}
          onChange={(id) => onChoose({ site_id: id || undefined })}
        />
      )}
      {asksUse && (
        <Select
          label="Use of the new sites"
          options={USE_OPTIONS}
          placeholder="From their devices' templates"
          value={finish.use ?? (usesTemplates ? undefined : USE_NAMES[0])}
          onChange={(use) => onEdit({ use })}
        />
      )}
    </>
  );
}
