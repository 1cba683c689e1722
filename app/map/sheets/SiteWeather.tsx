import { useMemo, type ReactNode } from 'react';

import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { roundedValue } from '@/domain/map/weather';
import { formatAge } from '@/domain/measures/format';
import { useNow } from '@/hooks/useNow';
import { useUnits } from '@/hooks/useSession';

import { useWeather } from '../useWeather';

export function SiteWeather({ siteId }: { siteId: string }): ReactNode {
  const [weather] = useWeather(useMemo(() => [siteId], [siteId]));
  const units = useUnits();
  const now = useNow();
  if (!weather) return null;
  const { frost_risk: frost, wind_kmh: wind, low_c: low } = weather;
  const conditions = [
    frost && 'Frost risk',
    roundedValue(weather.temperature_c, 'air_temperature', units),
    wind !== null && `wind ${roundedValue(wind, 'wind_speed', units)}`,
    low !== null && `low of ${roundedValue(low, 'air_temperature', units)} tonight`,
  ];
  return (
    <Row gap="m" role="group" aria-label="Weather">
      <Icon name={frost ? 'snowflake' : 'thermometer'} colour={frost ? 'info' : 'muted'} />
      <Column fill gap="none">
        <Text variant="label" colour={frost ? 'info' : 'text'}>
          {conditions.filter(Boolean).join(' · ')}
        </Text>
        <Text variant="caption" colour="muted">
          {weather.source} · {formatAge(now - Date.parse(weather.observed_at))} ago
        </Text>
      </Column>
    </Row>
  );
}
