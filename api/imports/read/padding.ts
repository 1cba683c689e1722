import type { Archive } from './archive';

const WHOLE_NUMBER_CELL = /<c ([^<>]*)><v>(\d+)<\/v>/g;

function attribute(tag: string, name: string): string | undefined {
  return new RegExp(`\\b${name}="([^"]*)"`).exec(tag)?.[1];
}

/** For each cell style, the digits to which a format such as 00000 pads a number, or 0. */
function paddedWidths(styles: string): number[] {
  const formats = new Map(
    styles.match(/<numFmt [^<>]*>/g)?.map((tag) => [attribute(tag, 'numFmtId'), attribute(tag, 'formatCode')]),
  );
  const cellStyles = styles.split(/<\/?cellXfs/)[1]?.match(/<xf\b[^<>]*>/g) ?? [];
  return cellStyles.map((tag) => /^0{2,30}$/.exec(formats.get(attribute(tag, 'numFmtId')) ?? '')?.[0].length ?? 0);
}

/** An id that Excel shows as 00042 is stored as 42 with a format. The reader ignores formats, so the zeros are written in. */
export function withLeadingZeros(archive: Archive): Archive {
  const widths = paddedWidths(archive.get('xl/styles.xml')?.toString() ?? '');
  if (!widths.some(Boolean)) return archive;
  const pad = (cell: string, tag: string, digits: string): string =>
    (attribute(tag, 't') ?? 'n') === 'n'
      ? `<c ${tag}><v>${digits.padStart(widths[Number(attribute(tag, 's'))] ?? 0, '0')}</v>`
      : cell;
  return new Map(
    Array.from(archive, ([path, bytes]) => [
      path,
      path.startsWith('xl/worksheets/') ? Buffer.from(bytes.toString().replace(WHOLE_NUMBER_CELL, pad)) : bytes,
    ]),
  );
}
