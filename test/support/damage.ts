import fc from 'fast-check';

const seed = Number(process.env.FUZZ_SEED ?? 1);

/** Copies with a few bytes overwritten, one in four of them also cut short. */
export function damagedCopies(file: string | Uint8Array, count: number) {
  const place = fc.nat(file.length - 1);
  const byte = fc.oneof(fc.nat(255), fc.constantFrom(0, 255, ...Buffer.from('9e-,"')));
  const damage = fc.array(fc.tuple(place, byte), { minLength: 1, maxLength: 3 });
  return fc.sample(fc.noBias(damage), { seed, numRuns: Math.ceil(count) }).map((edits, index) => {
    const copy = Buffer.from(file);
    for (const [at, value] of edits) copy[at] = value;
    return index % 4 === 1 ? copy.subarray(0, edits[0][0]) : copy;
  });
}

const ODD_WORDS = [
  ...'0 -0 -1 0.5 99 1e99 1e308 -1e308 1e999 5e-324 99999999999999999999 NaN Infinity null true'.split(' '),
  ...'__proto__ constructor toString value unit name time latitude lon % %00 %E0%A4 \\u0000 \\ud83d'.split(' '),
  ...['', ' ', '\0', '\n', '"', '雨🌧\u202eİß', '[]', '{}', '[[null]]', '{"toString":1}', '0000-00-00', '9999-12-31'],
  ...['9', 'a', ' ', 'a.', '('].map((text) => text.repeat(3000)),
  '['.repeat(3000) + ']'.repeat(3000),
];

/** Copies in which a few names and numbers are replaced by odd ones, so that most still parse. */
export function garbledCopies(text: string, count: number) {
  const parts = text.split(/([\w.]+)/);
  const edit = fc.tuple(fc.nat((parts.length - 3) / 2), fc.constantFrom(...ODD_WORDS));
  const edits = fc.array(edit, { minLength: 1, maxLength: 3 });
  return fc.sample(fc.noBias(edits), { seed, numRuns: Math.ceil(count) }).map((chosen) => {
    const copy = [...parts];
    for (const [word, replacement] of chosen) copy[2 * word + 1] = replacement;
    return Buffer.from(copy.join(''));
  });
}
