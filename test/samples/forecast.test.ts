import { SOIL_RECORDS, tryForecasts } from '../support/dryDowns';

test.each(Object.keys(SOIL_RECORDS))("on the %s record's dry-downs, the forecast beats a straight line", (name) => {
  const result = tryForecasts(SOIL_RECORDS[name]());
  console.log(name, result);
  expect(result.spoken).toBeGreaterThan(result.trials / 2);
  expect(result.error.own).toBeLessThan(result.error.line);
  expect(result.errorWithinAWeek.own).toBeLessThan(result.errorWithinAWeek.line);
});
