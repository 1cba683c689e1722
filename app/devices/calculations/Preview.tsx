import type { ReactNode } from 'react';

import { Card, Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { FLAG_MESSAGES, isBeyondTable, isFailure } from '@/domain/calculations/flags';
import { tankShare } from '@/domain/calculations/methods/tank';
import type { BoundCalculation, InputChannel } from '@/domain/calculations/plan';
import { calculateDays, calculateReadings, type Result } from '@/domain/calculations/series';
import { formatContents } from '@/domain/calculations/tanks';
import { isDaily } from '@/domain/calculations/types';
import { channelIdOf } from '@/domain/devices/channelId';
import type { DeviceProfile } from '@/domain/devices/schemas';
import { formatLatest } from '@/domain/devices/view';
import { converted } from '@/domain/measures/conversion';
import { formatAge, formatValue } from '@/domain/measures/format';
import type { UnitSystem } from '@/domain/measures/units';
import type { Site } from '@/domain/sites/schemas';
import { startOfLocalDay } from '@/domain/time';
import { useEstate } from '@/hooks/useEstate';
import { useNow } from '@/hooks/useNow';
import { useRawReadings } from '@/hooks/useRawReadings';
import { useUnits } from '@/hooks/useSession';

import type { CalculationValues } from './form';
import { TankPicture } from './TankPicture';

const NOT_FILLED_IN = 'Fill in the fields below to see the result.';

interface PreviewProps {
  device: DeviceProfile;
  site: Site;
  values: CalculationValues;
  /** Those chosen so far. */
  inputs: InputChannel[];
  /** Undefined until the fields make a calculation. */
  bound: BoundCalculation | undefined;
  problem: string | undefined;
}

function resultText({ value, flag }: Result, { channel }: BoundCalculation, system: UnitSystem): string {
  const text = formatLatest({ value, beyond: isBeyondTable(flag) ? flag : undefined }, channel, system);
  return [text, formatContents(value, channel, system)].filter(Boolean).join(' · ');
}

function Outcome({
  result,
  bound,
  otherwise,
}: {
  result?: Result;
  bound?: BoundCalculation;
  otherwise: string;
}): ReactNode {
  const system = useUnits();
  const remark = result ? result.flag && FLAG_MESSAGES[result.flag] : otherwise;
  return (
    <Column role="status" gap="xs">
      {result && bound && !isFailure(result.flag) && (
        <Text variant="figure" colour="info">
          {resultText(result, bound, system)}
        </Text>
      )}
      {!!remark && (
        <Text variant="small" colour="muted">
          {remark}
        </Text>
      )}
    </Column>
  );
}

function LatestReading({ device, site, values, inputs, bound, problem }: PreviewProps): ReactNode {
  const { states } = useEstate('states');
  const now = useNow();
  const channels = bound?.inputs.map((input) => input.channel) ?? inputs;
  const latest = channels.flatMap((channel) => {
    const state = states.get(channel.device?.id ?? device.id);
    const value = state?.values[channel.slot];
    return typeof value === 'number' ? { channel, value, at: state?.times[channel.slot] ?? now } : [];
  });
  const hasAll = latest.length > 0 && latest.length === channels.length;
  const series = latest.map(({ value }) => [{ ts: now, value }]);
  const result = bound && hasAll ? calculateReadings(bound, series, { ...device, site }).at(0) : undefined;

  function waterHeight(): number {
    if (bound?.calculation.type !== 'tank' || !hasAll) return 0;
    const { conversion } = bound.lead;
    const reading = conversion ? converted(latest[0].value, conversion) : latest[0].value;
    return tankShare({ ...bound.calculation, shape: 'upright' }, reading);
  }
  // In the units that they are sent in, which are those of the fields below.
  const sent = latest.map(({ value, channel }) => formatValue(value, { ...channel, quantity: null }, 'metric'));
  const isTank = values.type === 'tank';
  const isDistance = isTank && values.sensor === 'distance';
  return (
    <Row gap="l">
      {isTank && (
        <TankPicture height={waterHeight()} isLying={values.shape === 'horizontal_cylinder'} sensorOnTop={isDistance} />
      )}
      <Column fill gap="xs">
        <Text variant="caption" colour="muted">
          {hasAll
            ? `Latest reading, ${formatAge(now - Math.min(...latest.map(({ at }) => at)))} ago`
            : 'No reading yet'}
        </Text>
        {hasAll && (
          <>
            <Text variant="value">{sent.join(' · ') + (isDistance ? ' away' : '')}</Text>
            <Text variant="caption" colour="muted">
              becomes
            </Text>
          </>
        )}
        <Outcome
          result={result}
          bound={bound}
          otherwise={problem ?? (bound ? 'It starts with the first reading.' : NOT_FILLED_IN)}
        />
      </Column>
    </Row>
  );
}

function Yesterday({ device, site, values, bound, problem }: PreviewProps): ReactNode {
  const now = useNow();
  const day = { from: startOfLocalDay(now, site.timezone, -1), to: startOfLocalDay(now, site.timezone) };
  const needsSeason = values.type === 'chill_portions';
  const inputs = needsSeason ? [] : (bound?.inputs ?? []);
  const ids = inputs.map(({ channel }) => channelIdOf(channel.device?.id ?? device.id, channel.slot));
  const read = [
    useRawReadings(ids[0], day),
    useRawReadings(ids[1], day),
    useRawReadings(ids[2], day),
    useRawReadings(ids[3], day),
  ];
  const series = read.slice(0, ids.length).filter((points) => points !== undefined);
  const isRead = ids.length > 0 && series.length === ids.length;
  const result = bound && isRead ? calculateDays(bound, series, { ...device, site }).at(0) : undefined;
  const withoutResult = isRead
    ? 'Yesterday has too few readings for a value.'
    : 'It gives one value for each day, when the day is over.';
  return (
    <Column gap="xs">
      <Text variant="caption" colour="muted">
        {result ? 'Yesterday’s readings become' : 'Once a day'}
      </Text>
      <Outcome result={result} bound={bound} otherwise={problem ?? (bound ? withoutResult : NOT_FILLED_IN)} />
    </Column>
  );
}

/** What the latest readings become, as the user types. */
export function Preview(props: PreviewProps): ReactNode {
  return <Card>{isDaily(props.values) ? <Yesterday {...props} /> : <LatestReading {...props} />}</Card>;
}
