import { sumBy } from 'es-toolkit';
import type { ReactNode } from 'react';

import { formatHectares } from '@/domain/measures/format';
import type { UnitSystem } from '@/domain/measures/units';
import type { Site } from '@/domain/sites/schemas';
import { USES } from '@/domain/sites/uses';
import { useUnits } from '@/hooks/useSession';
import { rollups } from '@/store/estate/rollups';

import { HealthCard, type HealthCardProps } from '../shared/HealthCard';

/** The size of the sites' areas together; false when none is drawn. */
export function sizeOf(sites: readonly Site[], units: UnitSystem): string | false {
  const hectares = sumBy(sites, ({ id }) => rollups.hectaresAt(id));
  return hectares > 0 && formatHectares(hectares, units);
}

export function SiteCard({ site, ...card }: { site: Site } & Pick<HealthCardProps, 'selected' | 'onPress'>): ReactNode {
  const { icon, label } = USES[site.use];
  const facts = [
    site.shared_by && `Shared by ${site.shared_by}`,
    site.location_label || label,
    sizeOf([site], useUnits()),
  ];
  return <HealthCard kind="site" entity={site} icon={icon} facts={facts} {...card} />;
}
