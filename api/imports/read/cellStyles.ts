// The workbook library gives values without their formats. These are the two cases in which a format has a meaning.
import { withSheetsEdited, type Archive } from './archive';

const WHOLE_NUMBER_CELL = /<c ([^<>]*)><v>(\d+)<\/v>/g;
const BUILT_IN_DATE_AND_TIME = '22';

function attribute(tag: string, name: string): string | undefined {
  return new RegExp(`\\b${name}="([^"]*)"`).exec(tag)?.[1];
}

/** The format of each cell style, as far as it is the workbook's own or a date with a time. */
function formatsOfStyles(archive: Archive): string[] {
  const styles = archive.get('xl/styles.xml')?.toString() ?? '';
  const formats = new Map(
    styles.match(/<numFmt [^<>]*>/g)?.map((tag) => [attribute(tag, 'numFmtId'), attribute(tag, 'formatCode')]),
  );
  const cellStyles = styles.split(/<\/?cellXfs/)[1]?.match(/<xf\b[^<>]*>/g) ?? [];
  return cellStyles
    .map((tag) => attribute(tag, 'numFmtId'))
    .map((id) => formats.get(id) ?? (id === BUILT_IN_DATE_AND_TIME ? 'm/d/yy h:mm' : ''));
}

/** Whether some date shows its time of day although that is midnight. */
export function showsMidnight(archive: Archive): boolean {
  const showsTime = formatsOfStyles(archive).map((format) => /d/i.test(format) && /h[\\:.]+m/i.test(format));
  for (const [path, bytes] of archive) {
    if (!path.startsWith('xl/worksheets/')) continue;
    for (const [, tag] of bytes.toString().matchAll(WHOLE_NUMBER_CELL))
      if (attribute(tag, 't') !== 's' && showsTime[Number(attribute(tag, 's'))]) return true;
  }
  return false;
}

/** An id that Excel shows as 00042 is stored as 42 with a format. The reader ignores formats, so the zeros are written in. */
export function withLeadingZeros(archive: Archive): Archive {
  const widths = formatsOfStyles(archive).map((format) => /^0{2,30}$/.exec(format)?.[0].length ?? 0);
  if (!widths.some(Boolean)) return archive;
  const pad = (cell: string, tag: string, digits: string): string =>
    (attribute(tag, 't') ?? 'n') === 'n'
      ? `<c ${tag}><v>${digits.padStart(widths[Number(attribute(tag, 's'))] ?? 0, '0')}</v>`
      : cell;
  return withSheetsEdited(archive, (xml) => xml.replace(WHOLE_NUMBER_CELL, pad));
}
