import { groupsChangedByMove } from '@/domain/groups/siteMoves';
import { deletedChoice } from '@/domain/map/filters';

test('before a site is deleted, the groups that lose or gain devices are known', () => {
  const from = { id: 'orchard', use: 'agriculture', project_id: 'nuts' };
  const to = { id: 'vineyard', use: 'agriculture', project_id: null };
  const devices = [from, to].map(({ id }) => ({ id, site_id: id, type: 'pump', tags: [], channels: [] }));
  const groups = [
    { name: 'By site', filter: { site_ids: ['orchard'] } },
    { name: 'By project', filter: { project_ids: ['nuts'] } },
    { name: 'Pumps', filter: { types: ['pump'] } },
    { name: 'By hand', filter: null },
  ];
  expect(groupsChangedByMove(groups, devices, from, to)).toEqual({ losing: [groups[1]], gaining: [groups[0]] });
});

test.each([
  [{}, null],
  [{ group_ids: ['pumps', 'gone'] }, null],
  [{ group_ids: ['gone'] }, 'group'],
  [{ group_ids: [], project_ids: ['gone'] }, 'project'],
])('a saved view with the filters %j has lost: %s', (filters, lost) => {
  expect(deletedChoice(filters, { groups: new Set(['pumps']), projects: new Set() })).toBe(lost);
});
