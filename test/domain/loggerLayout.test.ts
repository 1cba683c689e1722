import { range } from 'es-toolkit';

import { findLayout } from '@/domain/loggers/layout';

const HEADER = [
  ['TOA5', 'Weir', 'CR1000', '54321', 'CR1000.Std.32', 'CPU:weir.CR1', '12345', 'Hourly'],
  ['TIMESTAMP', 'RECORD', 'Level'],
  ['TS', 'RN', 'm'],
  ['', '', 'Avg'],
];

test.each([1, 2, 39, 50])('the serial numbers above a narrow TOA5 table of %i rows are not taken for data', (rows) => {
  const data = range(rows).map((row) => [`2026-12-30 12:${String(row).padStart(2, '0')}:00`, String(row), '1.5']);
  const { headings, values } = findLayout([...HEADER, ...data], ',');
  expect(values.map((column) => headings[column])).toMatchObject([{ key: 'Level', unit: 'm' }]);
});
