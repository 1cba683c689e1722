import { sumBy } from 'es-toolkit';

import { channelIdOf } from '@/domain/devices/channelId';
import { quoted } from '@/domain/imports/cells';
import type { ImportedColumn, ReadingOptions, ReadingResult } from '@/domain/loggers/calls';
import { LEFT_OUT_BY_CHOICE, type MappedSeries } from '@/domain/loggers/channels';
import { toIso } from '@/domain/time';

import type { FileSurvey } from './reader';
import type { Destination } from './slices';
import { distinctTargets, type Target } from './targets';

/** `alike` is the column at each station. */
function describeColumn(
  alike: MappedSeries[],
  destinations: Map<number, Destination>,
  withPoints: boolean,
): ImportedColumn {
  const [{ series, field, likelyQuantity }] = alike;
  const fed = alike.flatMap((each) => destinations.get(each.series.index) ?? []);
  const first = fed.at(0);
  const values = fed.flatMap(({ tally }) => tally.points().map(({ value }) => value)).sort((a, b) => a - b);
  const isMade = first?.device.channels.some(({ slot }) => slot === first.channel.slot);
  return {
    column: series.key,
    label: field.label,
    unit: field.unit || (series.unit ?? null),
    quantity: likelyQuantity,
    channel: first?.channel.key ?? null,
    channel_id: first && isMade ? channelIdOf(first.device.id, first.channel.slot) : null,
    channel_unit: first?.channel.unit ?? field.unit,
    left_out: alike.find(({ leftOut }) => leftOut)?.leftOut ?? null,
    count: sumBy(fed, ({ tally }) => tally.count),
    min: values.at(0) ?? null,
    max: values.at(-1) ?? null,
    points: withPoints ? first?.tally.points().map(({ ts, value }) => [ts, value]) : undefined,
  };
}

function unusedColumns({ layout, series }: FileSurvey): ReadingResult['mapping']['unused'] {
  const empty = new Set(series.map(({ key }) => key));
  for (const { key, sample } of series) if (sample) empty.delete(key);
  return [...layout.unused, ...Array.from(empty, (column) => ({ column, reason: 'No numbers' }))];
}

/** All of an import's answer but its counts. */
export function reportOf(
  survey: FileSurvey,
  targets: (Target | string)[],
  destinations: Map<number, Destination>,
  options: ReadingOptions,
): Pick<ReadingResult, 'from' | 'to' | 'notes' | 'mapping' | 'preview'> {
  const { layout, sheet, sheets, encoding, zone, dateReadings } = survey;
  const found = distinctTargets(targets);
  const zones = found.at(0)?.zones;
  const byKey = new Map(
    found.flatMap(({ placed }) => placed.map(({ series }): [string, MappedSeries[]] => [series.key, []])),
  );
  for (const each of found.flatMap(({ placed }) => placed)) byKey.get(each.series.key)?.push(each);
  const columns = Array.from(byKey.values(), (alike) => describeColumn(alike, destinations, options.preview === true));
  const times = [...destinations.values()]
    .flatMap(({ tally }) => (tally.count > 0 ? [tally.first, tally.last] : []))
    .sort((a, b) => a - b);

  const timeColumns = Object.values(layout.time.columns);
  const otherHeaders = layout.headings.flatMap(({ key }, column) => (timeColumns.includes(column) ? [] : key));
  const notes = columns.flatMap(({ column, left_out: reason }) =>
    reason && reason !== LEFT_OUT_BY_CHOICE ? `${quoted(column)} is left out. ${reason}.` : [],
  );
  if (zones && !options.timezone && zones.logger !== zones.site)
    notes.push(
      `The logger kept on through the change to summer time, so its times are read as UTC${zones.logger} all year.`,
    );
  if (sheet && sheets.length > 1 && !options.sheet)
    notes.push(`Of the ${sheets.length} sheets, only ${quoted(sheet)} was read.`);

  return {
    from: toIso(times.at(0) ?? null),
    to: toIso(times.at(-1) ?? null),
    notes,
    mapping: {
      format: layout.format,
      time: timeColumns.flatMap((column) => layout.headings[column]?.key ?? []),
      timezone: zone ?? zones?.logger ?? null,
      timezone_stated: zone !== undefined,
      date_order: options.date_order ?? dateReadings[0].order,
      decimal_mark: layout.decimalMark ?? null,
      sheet,
      encoding,
      station_column: layout.station === undefined ? null : layout.headings[layout.station].key,
      stations: targets.map((target, place) => ({
        name: survey.stations[place].name,
        device_id: typeof target === 'string' ? null : target.device.id,
        left_out: typeof target === 'string' ? target : null,
      })),
      columns,
      unused: unusedColumns(survey),
    },
    preview: options.preview ? { sheets, headers: otherHeaders, date_choices: dateReadings } : undefined,
  };
}
