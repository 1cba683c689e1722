import { splitChannelId } from '../devices/channelId';
import { nameKey } from '../imports/cells';
import { checkLimit } from '../imports/limits';
import { numbering } from '../imports/table';
import { memoizeByName } from '../messages/names';
import type { FieldValue } from '../messages/values';
import { LONGEST_KEY, type Heading } from './header';
import type { Layout } from './layout';
import { splitUnit, unitInCell } from './names';

/** The rows of one device. A file without a station column has a single station, with no name. */
export interface Station {
  name: string;
  /** Known for Lapwing's own export, as is the slot of a series. */
  deviceId?: string;
}

/** The values of one column or variable at one station. */
export interface Series extends Heading {
  index: number;
  station: number;
  column: number;
  slot?: number;
  /** Its first number or, if it has none, its first state. Absent if it holds neither. */
  sample?: FieldValue;
  intervalS?: number;
  isRunningTotal?: boolean;
}

interface StationEntry {
  index: number;
  byVariable: Map<string, Series[]>;
  distinctKey(name: string): string;
}

/** "North" and "NORTH" are one name, but symbols such as `P` and `p` are not. */
const sameName = memoizeByName((name) => (name.length > 2 ? nameKey(name.normalize('NFKC')) : name));

function cellAt(cells: string[], column: number | undefined): string {
  return column === undefined ? '' : (cells[column] ?? '');
}

/** Finds the series that a row has values of, and lists them as they turn up. */
export class SeriesIndex {
  readonly stations: Station[] = [];
  readonly series: Series[] = [];
  private readonly entries = new Map<string, StationEntry>();

  constructor(private readonly layout: Layout) {}

  /** Undefined for a row of a kind that `add` was never given, such as a note. */
  known(cells: string[]): Series[] | undefined {
    const { stationKey, variable } = this.identify(cells);
    return this.entries.get(stationKey)?.byVariable.get(variable);
  }

  add(cells: string[]): Series[] {
    const { long, station, values, headings } = this.layout;
    const { stationKey, variable, channel } = this.identify(cells);
    const entry =
      this.entries.get(stationKey) ?? this.addStation(stationKey, cellAt(cells, station), channel?.deviceId);
    const added = values.map((column, place): Series => {
      const series = { ...headings[column], index: this.series.length + place, station: entry.index, column };
      if (!long) return series;
      const written = cellAt(cells, long.variable).replaceAll('\0', '').slice(0, LONGEST_KEY).trim() || series.key;
      // An export names channels by their labels, which two of them may share.
      const key = channel ? entry.distinctKey(written) : written;
      const { name, unit } = channel ? { name: key, unit: '' } : splitUnit(key);
      return {
        ...series,
        key,
        name,
        label: name,
        unit: unitInCell(cellAt(cells, long.unit)) ?? unit ?? series.unit,
        slot: channel?.slot,
      };
    });
    entry.byVariable.set(variable, added);
    this.series.push(...added);
    checkLimit('columns', entry.byVariable.size);
    checkLimit('channels', this.series.length);
    return added;
  }

  private identify(cells: string[]): {
    stationKey: string;
    variable: string;
    channel?: ReturnType<typeof splitChannelId>;
  } {
    const { long, station } = this.layout;
    const id = long?.channelId === undefined ? undefined : splitChannelId(cellAt(cells, long.channelId));
    const channel = id && id.slot >= 0 ? id : undefined;
    const name = channel ? String(channel.slot) : sameName(cellAt(cells, long?.variable));
    const unit = cellAt(cells, long?.unit);
    return {
      stationKey: channel?.deviceId ?? sameName(cellAt(cells, station)),
      variable: unit ? `${name}\n${unit}` : name,
      channel,
    };
  }

  private addStation(key: string, name: string, deviceId: string | undefined): StationEntry {
    const entry = { index: this.stations.length, byVariable: new Map<string, Series[]>(), distinctKey: numbering() };
    this.entries.set(key, entry);
    this.stations.push({ name, deviceId });
    checkLimit('stations', this.stations.length);
    return entry;
  }
}
