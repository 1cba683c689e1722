import fc from 'fast-check';

import { changesBetween, withWholeLists } from '@/domain/patches';

const RULE = { name: 'Frost', channel_id: 'air', threshold: 2, recipient_user_ids: ['ana', 'ben'] };

test('a renamed rule sends only its name', () => {
  const form = { ...RULE, name: 'Hard frost', recipient_user_ids: ['ben', 'ana'] };
  expect(changesBetween(RULE, form, [['channel_id', 'threshold']])).toEqual({ name: 'Hard frost' });
});

test('a threshold goes with the channel that it was meant for', () => {
  expect(changesBetween(RULE, { ...RULE, threshold: 0 }, [['channel_id', 'threshold']])).toEqual({
    channel_id: 'air',
    threshold: 0,
  });
});

test('a cleared field and an emptied list of steps are sent as they are', () => {
  const cleared = { end: null, steps: [] };
  expect(changesBetween({ end: 5, steps: [{ after_s: 60 }] }, cleared)).toEqual(cleared);
});

test("a list's item is as the user left it if they touched it, and else as the colleague did", () => {
  const names = [...'abcdef'];
  const list = fc.shuffledSubarray(names);
  const property = fc.property(list, list, list, (opened, mine, theirs) => {
    const { ids = theirs } = withWholeLists({ ids: theirs }, changesBetween({ ids: opened }, { ids: mine }));
    const wanted = names.filter((name) =>
      (opened.includes(name) === mine.includes(name) ? theirs : mine).includes(name),
    );
    expect(ids.toSorted()).toEqual(wanted);
  });
  fc.assert(property, { seed: 14 });
});
