import { sumBy } from 'es-toolkit';
import { memo, type ReactNode } from 'react';

import { LeadFigure } from '@/components/today/LeadFigure';
import { formatHectares } from '@/domain/measures/format';
import type { UnitSystem } from '@/domain/measures/units';
import type { Site } from '@/domain/sites/schemas';
import { USES } from '@/domain/sites/uses';
import type { TodayItem } from '@/domain/today/calls';
import { useEstate } from '@/hooks/useEstate';
import { useUnits } from '@/hooks/useSession';
import { rollups } from '@/store/estate/rollups';

import { HealthCard } from '../shared/HealthCard';

/** The size of the sites' areas together; false when none is drawn. */
export function sizeOf(sites: readonly Site[], units: UnitSystem): string | false {
  const hectares = sumBy(sites, ({ id }) => rollups.hectaresAt(id));
  return hectares > 0 && formatHectares(hectares, units);
}

interface SiteCardProps {
  site: Site;
  /** The first place of its Today. */
  lead?: TodayItem;
  selected?: boolean;
  onOpen(id: string): void;
}

/** It follows its own counts, so a list that is put in order again need not draw it again. */
export const SiteCard = memo(function SiteCard({ site, lead, selected, onOpen }: SiteCardProps): ReactNode {
  useEstate('areas');
  const { icon, label } = USES[site.use];
  const facts = [
    site.shared_by && `Shared by ${site.shared_by}`,
    site.location_label || label,
    sizeOf([site], useUnits()),
  ];
  return (
    <HealthCard kind="site" entity={site} icon={icon} facts={facts} selected={selected} onPress={() => onOpen(site.id)}>
      {lead && <LeadFigure item={lead} />}
    </HealthCard>
  );
});
