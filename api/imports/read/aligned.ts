import { groupBy, maxBy, minBy, range } from 'es-toolkit';

import type { Row } from '@/domain/imports/table';

/** AM or PM stays with its time. */
const WORD = /\d\d?:[\d:]+ [ap]\.?m?\.?(?!\S)|\S+/gi;
const LINES_COMPARED = 200;

interface Span {
  start: number;
  end: number;
}

function wordsIn(line: string): (Span & { text: string })[] {
  return Array.from(line.matchAll(WORD), ({ 0: text, index }) => ({ text, start: index, end: index + text.length }));
}

/**
 * Builds the reader of lines whose cells are parted by spaces. Where the columns of `sample` line up, a line with more
 * or fewer words, such as a header, is read by where its words stand.
 */
export function spacedLineReader(sample: string[]): (line: string) => Omit<Row, 'row'> {
  const lines = sample
    .filter((line) => /\d/.test(line))
    .slice(-LINES_COMPARED)
    .map(wordsIn);
  const usual = maxBy(Object.values(groupBy(lines, ({ length }) => length)), ({ length }) => length) ?? [[]];
  const columns = range(usual[0].length).map((column) => ({
    column,
    start: Math.min(...usual.map((words) => words[column].start)),
    end: Math.max(...usual.map((words) => words[column].end)),
  }));
  const isAligned =
    columns.every(({ start, column }) => column === 0 || start > columns[column - 1].end) &&
    usual[0].some(({ start }, column, words) => column > 0 && start > words[column - 1].end + 1);

  return (line) => {
    const cells = line.match(WORD) ?? [];
    if (cells.length === columns.length || cells.length === 0) return { cells };
    if (!isAligned) return { cells, fault: `It has ${cells.length} values where other rows have ${columns.length}` };
    const placed = columns.map((): string[] => []);
    for (const word of wordsIn(line)) {
      const middle = (word.start + word.end) / 2;
      const nearest = minBy(columns, ({ start, end }) => Math.max(start - middle, middle - end));
      placed[nearest?.column ?? 0].push(word.text);
    }
    return { cells: placed.map((words) => words.join(' ')) };
  };
}
