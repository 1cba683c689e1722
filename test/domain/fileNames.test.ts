import { devicesNamedBy } from '@/domain/loggers/fileNames';

const DEVICES = [
  ['Rocky Point', '405201'],
  ['Weir', '40520'],
  ['Weir upstream', '15'],
  ['Bore', '2024'],
].map(([name, external_id]) => ({ id: name, name, external_id }));

test.each([
  ['405201_Min15.dat', 'Rocky Point'],
  ['RockyPoint_Hourly.dat', 'Rocky Point'],
  ['weir-upstream 2024.csv', 'Weir upstream'],
  ['Weir_2024-03-15.csv', 'Weir'],
  ['Weir and Rocky Point.csv', undefined],
  ['Borehole.csv', undefined],
])('%s is a file of %s', (fileName, device) => {
  expect(devicesNamedBy([fileName], DEVICES)).toEqual([device]);
});
