// Drawing a PDF blocks for a while and loads large fonts, so each is made on a thread that then ends.
import { buffer } from 'node:stream/consumers';
import { parentPort, workerData } from 'node:worker_threads';

import PDFDocument from 'pdfkit';

import { formatMoment } from '@/domain/clockText';
import { CHANNELS_GONE, widgetTitle } from '@/domain/dashboards/schemas';
import { STATUS_INFO } from '@/domain/devices/status';
import { formatValue } from '@/domain/measures/format';

import type { ChannelNow, PdfContent, Section } from './content';
import { writeGraph } from './graph';
import { INK, makeRoom, MARGIN, writeHeading, writeRemark, writeRow, type Cell, type Pdf } from './page';

const TABLE_SHARES = [0.3, 0.22, 0.15, 0.22, 0.11];

function tableCells(texts: string[], colours: (string | undefined)[] = []): Cell[] {
  return texts.map((text, index) => ({ text, share: TABLE_SHARES[index], colour: colours[index] }));
}

function writeTable(pdf: Pdf, table: ChannelNow[], { units, timeZone }: PdfContent): void {
  writeRow(pdf, tableCells(['Device', 'Channel', 'Value', 'Measured', 'Status']), 'bold');
  for (const { channel, latest, status } of table) {
    const texts = [
      `${channel.device_name} · ${channel.site_name}`,
      channel.label || channel.key,
      latest ? formatValue(latest.value, channel, units) + (latest.stale ? ' (stale)' : '') : 'No readings',
      latest ? formatMoment(latest.at, timeZone) : '',
      STATUS_INFO[status].label,
    ];
    writeRow(pdf, tableCells(texts, [INK.text, INK.text, INK.text, INK.muted, INK[status]]));
  }
}

function writeSection(pdf: Pdf, section: Section, content: PdfContent): void {
  const { widget } = section;
  pdf.y += 18;
  const hasChannels = widget.channel_ids.length > 0;
  if (hasChannels && 'graph' in section) return writeGraph(pdf, widget, section.graph, content);
  makeRoom(pdf, 70);
  writeHeading(pdf, widgetTitle(widget), 12);
  if (hasChannels && 'table' in section) writeTable(pdf, section.table, content);
  else writeRemark(pdf, CHANNELS_GONE);
}

function numberPages(pdf: Pdf): void {
  const { count } = pdf.bufferedPageRange();
  for (let page = 0; page < count; page++) {
    pdf.switchToPage(page);
    pdf.font('regular').fontSize(8).fillColor(INK.muted);
    pdf.text(`Lapwing · page ${page + 1} of ${count}`, MARGIN, pdf.page.maxY() + 12, { lineBreak: false });
  }
}

function drawReport(content: PdfContent): Promise<Buffer> {
  const pdf = new PDFDocument({ size: 'A4', margin: MARGIN, bufferPages: true, info: { Title: content.title } });
  // The standard PDF fonts hold only Western European letters.
  pdf.registerFont('regular', require.resolve('dejavu-fonts-ttf/ttf/DejaVuSans.ttf'));
  pdf.registerFont('bold', require.resolve('dejavu-fonts-ttf/ttf/DejaVuSans-Bold.ttf'));
  writeHeading(pdf, content.title, 18);
  writeRemark(
    pdf,
    `${content.orgName} · ${formatMoment(content.time, content.timeZone)} · Times in ${content.timeZone}`,
  );
  for (const section of content.sections) writeSection(pdf, section, content);
  numberPages(pdf);
  pdf.end();
  return buffer(pdf);
}

void drawReport(workerData as PdfContent).then((bytes) => parentPort?.postMessage(bytes));
