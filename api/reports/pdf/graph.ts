import { uniq } from 'es-toolkit';

import { GRAPH_COLOURS } from '@/constants/graphColours';
import { formatMoment } from '@/domain/clockText';
import type { Widget } from '@/domain/dashboards/schemas';
import { CATEGORIES } from '@/domain/graphs/annotations';
import { layOutGraph, spacedOut, waterColour, type GraphLayout, type Label } from '@/domain/graphs/layout';
import { lineFigures, lineRemarks } from '@/domain/graphs/legend';
import { linesOf, newestReading, sharedNames, type Line } from '@/domain/graphs/lines';
import { GRAPH_AGGREGATIONS, type GraphData } from '@/domain/graphs/schemas';
import { foreignZoneName } from '@/domain/graphs/timeAxis';

import type { PdfContent } from './content';
import { CONTENT_WIDTH, makeRoom, MARGIN, writeHeading, writeRemark, writeRow, type Cell, type Pdf } from './page';

const COLOURS = GRAPH_COLOURS.light;
const FONT_SIZE = 8;
const PANEL_HEIGHT = 150;
/** Six stacked panels of this height still fit on a page. */
const LOW_PANEL_HEIGHT = 80;
const ANCHOR_SHIFT = { start: 0, middle: 0.5, end: 1 };

function draw(pdf: Pdf, { shapes, labels, markers, frame, height }: GraphLayout): void {
  const top = pdf.y;
  pdf.save().translate(MARGIN, top).lineJoin('round');
  for (const { path, fill, stroke, width = 1, dashed, opacity = 1 } of shapes) {
    pdf
      .save()
      .opacity(opacity)
      .lineWidth(width * 0.6);
    if (dashed) pdf.dash(3, { space: 3 });
    if (fill) pdf.fillColor(fill).path(path).fill();
    if (stroke) pdf.strokeColor(stroke).path(path).stroke();
    pdf.restore();
  }
  const numbers = spacedOut(markers, 2 * FONT_SIZE).map((marker): Label => ({
    text: String(markers.indexOf(marker) + 1),
    x: marker.left,
    y: frame.top - 3,
    anchor: 'middle',
    colour: COLOURS.event,
  }));
  pdf.font('regular').fontSize(FONT_SIZE);
  for (const { text, x, y, anchor, colour } of [...labels, ...numbers]) {
    const left = x - pdf.widthOfString(text) * ANCHOR_SHIFT[anchor];
    pdf.fillColor(colour).text(text, left, y, { lineBreak: false, baseline: 'alphabetic' });
  }
  pdf.restore();
  pdf.y = top + height + 4;
}

function writeLegend(pdf: Pdf, line: Line, colour: string): void {
  const figures = lineFigures(line).map(({ label, text }) => `${label} ${text}`);
  const cells = (figures.length > 0 ? figures : ['No readings']).map((text, _index, all): Cell => ({
    text,
    share: 0.72 / all.length,
  }));
  writeRow(pdf, [{ text: `■ ${line.name}`, share: 0.28, colour }, ...cells]);
}

/** The app's own graph, with a legend of figures and a numbered list of its events. */
export function writeGraph(pdf: Pdf, widget: Widget, data: GraphData, content: PdfContent): void {
  const lines = linesOf(data.series, content.units);
  const timeZone = data.series[0]?.timezone ?? content.timeZone;
  const period = { from: Date.parse(data.from), to: Math.max(Date.parse(data.to), newestReading(data.series) + 1) };
  const input = {
    lines,
    water: (data.water ?? []).flatMap((series) => linesOf([series], content.units)),
    annotations: widget.show_annotations ? data.annotations : [],
    period,
    timeZone,
    width: CONTENT_WIDTH,
    fontSize: FONT_SIZE,
    colours: COLOURS,
  };
  const roomy = layOutGraph({ ...input, panelHeight: PANEL_HEIGHT });
  const layout = roomy.height < 3 * PANEL_HEIGHT ? roomy : layOutGraph({ ...input, panelHeight: LOW_PANEL_HEIGHT });
  const hasReadings = lines.some(({ points }) => points.length > 0);

  makeRoom(pdf, 80 + (hasReadings ? layout.height : 0));
  if (widget.title) writeHeading(pdf, widget.title, 12);
  const range = `${formatMoment(data.from, timeZone)} to ${formatMoment(data.to, timeZone)}`;
  const zone = foreignZoneName(timeZone, content.timeZone, period);
  writeRemark(
    pdf,
    [...sharedNames(data.series), range, zone, GRAPH_AGGREGATIONS[widget.aggregation]].filter(Boolean).join(' · '),
  );
  if (hasReadings) draw(pdf, layout);
  lines.forEach((line, index) => writeLegend(pdf, line, COLOURS.lines[index]));
  for (const line of input.water) writeLegend(pdf, line, waterColour(line, COLOURS));
  for (const remark of uniq(lines.flatMap(lineRemarks)))
    writeRow(pdf, [{ text: remark, share: 1, colour: COLOURS.text }]);
  layout.markers.forEach(({ annotation: event }, index) => {
    const times = [event.start_ts, event.end_ts].flatMap((moment) => (moment ? formatMoment(moment, timeZone) : []));
    writeRow(pdf, [
      { text: `${index + 1}. ${CATEGORIES[event.category].label}: ${event.text}`, share: 0.52, colour: COLOURS.event },
      { text: times.join(' to '), share: 0.48 },
    ]);
  });
}
