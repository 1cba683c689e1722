import { compact, isNil } from 'es-toolkit';

import { completeChannel, given, type ChannelInput } from '../devices/channels';
import { markStyleOf } from '../marks/marks';
import { marksProblem } from '../marks/setting';
import { QUANTITIES } from '../measures/quantities';
import { convertValue, findUnit } from '../measures/units';
import { quoted, RowFault } from './cells';
import { numberIn } from './positions';
import { HEADER_UNIT, withRowTank, type RowTank } from './tanks';

/** Without a unit it is in the channel's. */
export interface MarkCell {
  value: number;
  unit: string;
}

export interface RowMarks extends RowTank {
  low_mark?: MarkCell;
  high_mark?: MarkCell;
}

const WETTEST_SOIL_PERCENT = 60;

const markHeader = (names: string): RegExp => new RegExp(`^(${names})( (point|mark|level|stage))?${HEADER_UNIT}$`);

export const MARK_HEADERS = {
  low_mark: markHeader('low mark|refill|empty|normal( height)?'),
  high_mark: markHeader('high mark|field capacity|full|(minor )?flood( height)?'),
};

/** "21", "21,5" or "140 mm". "1,200" could be either of two numbers. */
export function markIn(cell: string): MarkCell | undefined {
  const parts = /^(-?\d+(?:[.,]\d+)?) ?([^\d.,].*)?$/.exec(cell);
  if (!parts || /^-?[1-9]\d{0,2},\d{3}$/.test(parts[1])) return undefined;
  return { value: numberIn(parts[1]), unit: parts[2] ?? '' };
}

/** The channel that a row's marks are for: the first of soil, a tank or a river, or else the first level. */
export function markedChannel<Channel extends ChannelInput>(channels: Channel[]): Channel | undefined {
  const levels = channels.filter((channel) => completeChannel(channel, 0).kind === 'gauge');
  return levels.find((channel) => markStyleOf(completeChannel(channel, 0)) !== 'limits') ?? levels[0];
}

/** A probe's marks are for its root zone if they are depths of water, by their unit or by their size. */
function rootZoneMeant(channels: ChannelInput[], row: RowMarks): ChannelInput | undefined {
  const first = markedChannel(channels);
  const isUnmarkedDepth = first?.quantity === 'soil_moisture' && isNil(first.low_mark ?? first.high_mark);
  const isDepthOfWater = ({ value, unit }: MarkCell): boolean =>
    unit ? findUnit('length', unit) !== undefined : isUnmarkedDepth && value > WETTEST_SOIL_PERCENT;
  if (!compact([row.low_mark, row.high_mark]).some(isDepthOfWater)) return undefined;
  return channels.find((channel) => completeChannel(channel, 0).quantity === 'root_zone');
}

/** With a tank's heights and capacity too. Undefined when the row gives none of these. */
export function withRowMarks(present: ChannelInput[], row: RowMarks): ChannelInput[] | undefined {
  const sized = withRowTank(present, row);
  if (!row.low_mark && !row.high_mark) return sized;
  const channels = sized ?? present;
  const target = rootZoneMeant(channels, row) ?? markedChannel(channels);
  if (!target) throw new RowFault('It has marks, but no channel to put them on. Choose a template for it');
  const { quantity, unit, label } = completeChannel(target, 0);
  function inOwnUnit(mark: MarkCell | undefined): number | undefined {
    if (!mark?.unit || mark.unit === unit) return mark?.value;
    const value = quantity && convertValue(mark.value, QUANTITIES[quantity].dimension, mark.unit, unit);
    if (value === null) throw new RowFault(`A mark in ${quoted(mark.unit)} does not suit the channel ${quoted(label)}`);
    return Number(value.toFixed(9));
  }
  const marked = { ...target, ...given({ low_mark: inOwnUnit(row.low_mark), high_mark: inOwnUnit(row.high_mark) }) };
  if (quantity === 'tank_level' && (marked.high_mark ?? 0) > 100)
    throw new RowFault(
      'A tank\'s marks are in %. For its heights, choose the columns "Tank reads when empty" and "when full"',
    );
  if (quantity === 'soil_moisture' && Math.max(marked.low_mark ?? 0, marked.high_mark ?? 0) > 100)
    throw new RowFault(
      'Soil cannot hold over 100 %. For a root zone, add that channel and write its marks as "200 mm"',
    );
  const problem = marksProblem(completeChannel(marked, 0));
  if (problem) throw new RowFault(problem);
  return channels.map((channel) => (channel === target ? marked : channel));
}
