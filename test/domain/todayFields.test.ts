import { DAY } from '@/domain/time';
import { describeItem } from '@/domain/today/describe';
import { itemOf, onePerField, rankItems } from '@/domain/today/items';

const NOW = 100 * DAY;
const SOIL = { quantity: 'soil_moisture', unit: '%', kind: 'gauge', expected_interval_s: 3600 };
const MARKS = { low_mark: 20, high_mark: 30 };

function probe(id: string, value: number, { area = null, ts = NOW, ...marks } = {}) {
  return { ...itemOf({ ...SOIL, ...marks, id, device_id: id, latest: { ts, value } }, 'site', NOW), area_id: area };
}
const idsOf = (items) => items.map((item) => item.device_id);

test('probes without marks are listed driest first', () => {
  expect(idsOf(rankItems([probe('a', 35), probe('b', 11), probe('c', 24)]))).toEqual(['b', 'c', 'a']);
});

test('a field is shown by its most urgent probe, and by any that is silent or stuck', () => {
  const items = [
    probe('wet', 28, { ...MARKS, area: 'one' }),
    probe('dry', 22, { ...MARKS, area: 'one' }),
    probe('dead', 29, { ...MARKS, area: 'one', ts: NOW - DAY }),
    { ...probe('stuck', 27, { ...MARKS, area: 'one' }), trend: Array(29).fill(27) },
    probe('outside', 25, MARKS),
    probe('also outside', 26, MARKS),
  ];
  expect(idsOf(onePerField(rankItems(items)))).toEqual(['dead', 'dry', 'outside', 'also outside', 'stuck']);
});

test.each([
  [12, { status: 'Nothing due', tone: 'ok' }],
  [21, { status: 'No change for 5 d', tone: 'muted' }],
])('a probe that has read the same for %i quarter days', (steps, description) => {
  const trend = [...Array(29 - steps).fill(26), ...Array(steps).fill(25)];
  const circumstances = { channel: SOIL, timeZone: 'UTC', system: 'metric', now: NOW };
  expect(describeItem({ ...probe('stuck', 25, MARKS), trend }, circumstances)).toMatchObject(description);
});
