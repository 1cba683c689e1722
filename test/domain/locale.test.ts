import fc from 'fast-check';

import { parsePastedTable } from '@/domain/calculations/pastedTable';
import { formatHour, formatMoment } from '@/domain/clockText';
import { timeTicks } from '@/domain/graphs/timeAxis';
import { DEFAULT_LOCALE, localeOf, parseTypedNumber, rivalReadings, setLocale, withDecimalMark } from '@/domain/locale';
import { countOf, formatNumber, withThousands } from '@/domain/measures/format';
import { DAY } from '@/domain/time';

const PHONES = {
  'en-US': ['.', ','],
  'de-DE': [',', '.'],
  'de-CH': ['.', '’'],
  'fr-FR': [',', '\u202f'],
  'th-TH': ['.', ','],
  // What expo-localization makes of Arabic digits in a browser.
  'ar-EG': ['٫', '١'],
  'en-US@posix': [null, null],
};
const EVENING = Date.parse('2027-03-09T18:05:00Z');

function setPhone(languageTag, uses24hourClock = null) {
  const [decimalSeparator, digitGroupingSeparator] = PHONES[languageTag];
  setLocale(localeOf({ languageTag, decimalSeparator, digitGroupingSeparator, uses24hourClock }));
}

/** Versions of ICU differ in the space before "PM". */
const plain = (text) => text.replace(/\s/g, ' ');

afterEach(() => setLocale(DEFAULT_LOCALE));

test('the server, which sets no locale, writes the British way', () => {
  expect([formatMoment(EVENING, 'Pacific/Auckland'), withThousands(12345.6)]).toEqual([
    '10 Mar 2027, 07:05',
    '12,345.6',
  ]);
});

test.each([
  ['en-US', '12,345.6', '-3.5', '1,200 devices'],
  ['de-DE', '12.345,6', '-3,5', '1.200 devices'],
  ['de-CH', '12’345.6', '-3.5', '1’200 devices'],
  ['fr-FR', '12 345,6', '-3,5', '1 200 devices'],
  ['ar-EG', '12,345.6', '-3.5', '1,200 devices'],
])('numbers in %s', (tag, ...texts) => {
  setPhone(tag);
  expect([withThousands(12345.6), formatNumber(-3.5, '°C'), countOf(1200, 'device')].map(plain)).toEqual(texts);
});

test.each([
  ['en-US', null, 'Mar 9, 2027, 7:05 PM', '12:00 AM'],
  ['en-US', true, 'Mar 9, 2027, 19:05', '00:00'],
  ['de-DE', null, '9. März 2027, 19:05', '00:00'],
  ['th-TH', null, '9 มี.ค. 2027, 19:05', '00:00'],
  ['en-US@posix', null, '9 Mar 2027, 19:05', '00:00'],
])('dates and clocks in %s, with the 24-hour setting at %s', (tag, uses24hourClock, ...texts) => {
  setPhone(tag, uses24hourClock);
  expect([formatMoment(EVENING, 'Europe/Berlin'), formatHour(0)].map(plain)).toEqual(texts);
});

test("a graph's time axis follows the locale", () => {
  setPhone('en-US');
  const ticks = timeTicks({ from: EVENING, to: EVENING + DAY }, 'UTC', 4);
  expect(ticks.map(({ label }) => plain(label))).toEqual(['Mar 10', '6:00 AM', '12:00 PM', '6:00 PM']);
});

test.each([
  ['', null, null],
  ['3,5', 3.5, 3.5],
  ['−3.5', -3.5, -3.5],
  ['0,125', 0.125, 0.125],
  ['1,234', NaN, 1.234],
  ['−1,234', NaN, -1.234],
  ['1.234', 1.234, NaN],
  ['1234,567', 1234.567, 1234.567],
  ['1,234.5', 1234.5, 1234.5],
  ['1.234,5', 1234.5, 1234.5],
  ['1 234,5', 1234.5, 1234.5],
  ['1,234,567', 1_234_567, 1_234_567],
  ['1,234,5', NaN, NaN],
  ['1.23,4', NaN, NaN],
  ['1 2', NaN, NaN],
])('typing "%s" gives %d on an American phone and %d on a German one', (typed, american, german) => {
  setPhone('en-US');
  expect(parseTypedNumber(typed)).toBe(american);
  setPhone('de-DE');
  expect(parseTypedNumber(typed)).toBe(german);
});

test('a number that could be read two ways names both, each as it would be accepted', () => {
  setPhone('de-DE');
  expect(rivalReadings('22.500')).toEqual(['22500', '22,500']);
});

test.each(Object.keys(PHONES))('in %s, a number typed as it is shown is never misread', (tag) => {
  setPhone(tag);
  fc.assert(
    fc.property(fc.integer({ min: -2e6, max: 2e6 }), fc.integer({ min: 0, max: 4 }), (digits, decimals) => {
      const value = digits / 10 ** decimals;
      expect(parseTypedNumber(withDecimalMark(value))).toBe(value);
      expect([value, NaN]).toContainEqual(parseTypedNumber(withThousands(value)));
    }),
    { seed: 1 },
  );
});

test('a table pasted on a German phone has decimal commas, and a point that may group thousands is not guessed', () => {
  setPhone('de-DE');
  expect(parsePastedTable('1,125\t30')).toEqual([[1.125, 30]]);
  expect(parsePastedTable('1.125\t30.5')).toEqual([[1.125, 30.5]]);
  expect(parsePastedTable('10\t600\n20\t1.250')).toMatch('"1.250" could be read two ways');
});
