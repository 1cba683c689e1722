import { countBy, maxBy } from 'es-toolkit';

export function commonest<Value extends string | number>(values: Value[]): Value | undefined {
  const counts = countBy(values, (value) => value);
  return maxBy(values, (value) => counts[value]);
}
