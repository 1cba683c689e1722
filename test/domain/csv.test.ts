import fc from 'fast-check';
import Papa from 'papaparse';

import { csvFile, csvLines, withoutFormulaGuard } from '@/domain/csv';

test('text that a spreadsheet would run is guarded, and negative numbers are not', () => {
  expect(
    csvFile(
      ['name', 'value'],
      [
        ['=SUM(A1)', -3.5],
        ['-north', null],
        ['a, "b"', 0],
      ],
    ),
  ).toBe(`\ufeffname,value\r\n"'=SUM(A1)",-3.5\r\n"'-north",\r\n"a, ""b""",0\r\n`);
});

test('any text is read back as it was written', () => {
  const text = fc.string({ unit: fc.constantFrom(...'\'=+-@\t",;\n a1é') });
  fc.assert(
    fc.property(text, text, (first, second) => {
      const [row] = Papa.parse<string[]>(csvLines([[first, second]]), { delimiter: ',', newline: '\r\n' }).data;
      expect(row.filter((cell) => /^[=+\-@\t]/.test(cell))).toEqual([]);
      expect(row.map(withoutFormulaGuard)).toEqual([first, second]);
    }),
    { seed: 4 },
  );
});
