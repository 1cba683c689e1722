import { calculationSchema, type CalculationOf } from '../calculations/schemas';
import { TANK_SENSORS, tankSensorChannel, type TankSensor } from '../calculations/tanks';
import { keysOf, type ChannelInput } from '../devices/channels';
import { conversionTo, converted } from '../measures/conversion';
import { recogniseUnit } from '../measures/units';
import { quoted, RowFault } from './cells';

export const TANK_FIELDS = ['tank_empty', 'tank_full', 'tank_capacity'] as const;

interface Amount {
  value: number;
  unit: string;
}
export type RowTank = Partial<Record<(typeof TANK_FIELDS)[number], Amount>>;

const MEASURE = '(reads|reading|height|depth|distance|pressure)';
export const HEADER_UNIT = '( in)?( (mm|cm|m|in|inches|ft|feet|kpa|psi|bar|l|litres|liters|kl|gal|gallons))?';

function heightHeader(state: string, others = ''): RegExp {
  return new RegExp(`^(tank )?(${state}( ${MEASURE})?|${MEASURE} (when |at )?${state}${others})${HEADER_UNIT}$`);
}

/** They match a header's words. */
export const TANK_HEADERS = {
  tank_empty: heightHeader('empty'),
  tank_full: heightHeader('full', '|tank (height|depth)'),
  tank_capacity: new RegExp(`^((tank )?capacity|tank (volume|size)|holds)${HEADER_UNIT}$`),
};

/** "Empty" and "Full" alone are marks, unless the sheet also gives a capacity or they are lengths. */
export function isTankHeader(header: string): boolean {
  return new RegExp(`tank|${MEASURE}|empty[^a-z]+([cm]?m|in|ft)\\b`, 'i').test(header);
}

/** A cell without a unit takes that of its header, as in "Capacity (kL)" or "empty_cm". */
export function withHeaderUnit(amount: Amount | undefined, columns: { header: string }[] = []): Amount | undefined {
  if (!amount || amount.unit) return amount;
  const ending = /[\s_([]([^\s_([\])]+)[\])\s]*$/.exec(columns[0].header);
  return { ...amount, unit: (ending && recogniseUnit(ending[1])?.symbol) ?? '' };
}

/** "22,000 L" is thousands wherever it is written: nobody gives a round capacity to three decimals. */
export function withoutThousands(cell: string): string {
  return cell.replace(/^([1-9]\d{0,2}),(\d00)(?![\d.,])/, '$1$2');
}

export function tankOf(channels: ChannelInput[]): CalculationOf<'tank'> | undefined {
  return channels.map(({ calculation }) => calculation).find((calculation) => calculation?.type === 'tank');
}

function inUnit(amount: Amount | undefined, unit = ''): number | undefined {
  if (!amount?.unit || amount.unit === unit) return amount?.value;
  const conversion = conversionTo(unit, { quantity: null, unit: amount.unit });
  if (!conversion) throw new RowFault(`${quoted(amount.unit)} cannot be converted to the tank's ${quoted(unit)}`);
  return converted(amount.value, conversion);
}

/** For a device that has none yet. A sensor that reads less when the tank is full measures a distance. */
function newSensor({ tank_empty: empty, tank_full: full }: RowTank): ChannelInput {
  const unit = recogniseUnit(full?.unit || empty?.unit || '');
  if (unit?.dimension !== 'length' && unit?.dimension !== 'pressure')
    throw new RowFault("Give the tank's heights in the unit that its sensor sends, like 320 cm");
  const falls = (inUnit(empty, unit.symbol) ?? 0) > (inUnit(full, unit.symbol) ?? 0);
  const byLength: TankSensor = falls ? 'distance' : 'water_level';
  return tankSensorChannel(unit.dimension === 'pressure' ? 'pressure' : byLength, unit.symbol);
}

/** Undefined when the row says nothing of a tank, or the device is none. */
export function withRowTank(channels: ChannelInput[], row: RowTank): ChannelInput[] | undefined {
  const old = tankOf(channels);
  const level = channels.find(({ calculation, quantity }) => (old ? calculation === old : quantity === 'tank_level'));
  if (!level || !(row.tank_empty || row.tank_full || (old && row.tank_capacity))) return undefined;
  const known = channels.find((channel) =>
    old ? keysOf(channel).includes(old.inputs.value) : TANK_SENSORS.some((quantity) => quantity === channel.quantity),
  );
  const sensor = known ?? newSensor(row);
  const unit = old?.input_units?.value ?? sensor.unit;
  const { data: calculation, error } = calculationSchema.safeParse({
    ...old,
    type: 'tank',
    inputs: { value: sensor.key },
    empty: inUnit(row.tank_empty, unit) ?? old?.empty ?? (sensor.quantity === 'distance' ? undefined : 0),
    full: inUnit(row.tank_full, unit) ?? old?.full,
    capacity_l: inUnit(row.tank_capacity, 'L') ?? old?.capacity_l,
  });
  if (error) throw new RowFault('A tank needs different readings for empty and full, and a capacity above 0 if any');
  const changed = channels.map((channel) => (channel === level ? { ...level, calculation } : channel));
  return known ? changed : [...changed, sensor];
}
