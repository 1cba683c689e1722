import { countOf, formatHours, withThousands } from '../measures/format';
import { isDirection } from '../sums/sums';
import { barPeriodName } from './bars';
import { formatLineValue, type Line } from './lines';

export interface LineFigure {
  label: string;
  text: string;
}

/** What stands under a line, in the app and in a PDF. It comes from the readings, never from the points drawn. */
export function lineFigures(line: Line): LineFigure[] {
  const { stats, points } = line;
  if (!stats || points.length === 0) return [];
  const figures = (values: Record<string, number | null | undefined>): LineFigure[] =>
    Object.entries(values).flatMap(([label, value]) =>
      typeof value === 'number' ? { label, text: formatLineValue(line, value) } : [],
    );
  if (line.isBars) {
    const most = { [`Highest ${barPeriodName(line.bucket)}`]: Math.max(...points.map(({ value }) => value)) };
    return figures({ Total: stats.total, ...most, 'Last count': line.kind === 'counter' ? stats.last : null });
  }
  if (line.kind === 'state') {
    return [
      { label: 'Time on', text: formatHours(stats.hours_on ?? 0) },
      { label: 'Starts', text: withThousands(stats.starts ?? 0) },
      ...figures({ Last: stats.last && 1 }),
    ];
  }
  if (isDirection(line)) return figures({ Mean: stats.mean, Last: stats.last });
  return figures({ Lowest: stats.min, Mean: stats.mean, Highest: stats.max, Last: stats.last });
}

/** Reasons to doubt a line's figures. */
export function lineRemarks({ stats, points, isBars, corrected, entered }: Line): string[] {
  const remarks = [
    stats?.converting_before && 'Older readings are still being converted.',
    stats?.gaps && points.length > 0 && 'Some readings are missing.',
    isBars && points.some(({ partial }) => partial) && 'A hollow bar covers only part of its period.',
    corrected.length > 0 && 'A bar on the time axis marks a correction.',
    entered.length > 0 && 'A dot on the time axis marks a reading entered by hand.',
    stats?.flagged && `Not counted: ${countOf(stats.flagged, 'jump')} faster than the channel’s limit.`,
  ];
  return remarks.filter((remark) => typeof remark === 'string');
}
