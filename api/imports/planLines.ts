import type { Db } from '@/api/platform/database/types';
import type { Change } from '@/domain/imports/calls';
import { nameKey } from '@/domain/imports/cells';
import { changedCells } from '@/domain/imports/changes';
import type { Entry } from '@/domain/imports/entries';
import { extentOfLine, lineKindIn, type StoredCourse } from '@/domain/imports/lines';
import { matchEntries } from '@/domain/imports/questions';
import { LINE_KINDS } from '@/domain/lines/kinds';
import type { Line, LineGeometry } from '@/domain/lines/schemas';
import { formatDistance } from '@/domain/sites/distances';

import type { Planner } from './plan';
import { planAtSites } from './planAtSites';
import { SiteDirectory } from './siteDirectory';

/** A receiver gives every day's drive the same name, so today's must not replace yesterday's. */
const DEFAULT_NAME = /^((untitled|active|current|new) )?(log|track|route|path|line)[ _-]?\d*$/i;

type LineEntry = Entry & { course: StoredCourse };
type StoredLine = Omit<Line, 'geometry'> & StoredCourse;

function courseKey({ geometry, length_m }: StoredCourse): string {
  return geometry.slice(0, 120) + length_m;
}

/** The lines that share an id, a name or a length with some row, in the order in which they were made. */
async function loadLookalikes(db: Db, orgId: string, entries: LineEntry[]): Promise<StoredLine[]> {
  const inFile = new Set(entries.flatMap((row) => [row.lapwing_id, nameKey(row.name), row.course.length_m]));
  const lines = db.selectFrom('lines').where('org_id', '=', orgId);
  const ids = (await lines.select(['id', 'name', 'length_m']).execute())
    .filter((line) => [line.id, nameKey(line.name), line.length_m].some((key) => inFile.has(key)))
    .map(({ id }) => id);
  return lines.selectAll().where('id', 'in', ids).orderBy('created_at').orderBy('import_order').execute();
}

function changesTo(before: StoredLine, after: StoredLine, siteNames: (string | undefined)[]): Change[] {
  const [old, changed] = [before, after].map((line, side) => ({
    Name: line.name,
    Site: siteNames[side],
    Kind: LINE_KINDS[line.kind].label,
  }));
  const changes = changedCells(old, changed);
  if (before.geometry === after.geometry) return changes;
  const [oldLength, newLength] = [before, after].map((line) => formatDistance(line.length_m, 'metric'));
  return [...changes, { field: 'Course', old: oldLength, new: `${newLength}, redrawn` }];
}

export const planLines: Planner = async (db, job) => {
  const { scope, options, file } = job;
  const entries = file.entries as LineEntry[];
  const sites = await SiteDirectory.open(db, job);
  const siteMatches = entries.map((entry) => sites.find(entry));
  const existing = (await loadLookalikes(db, scope.org_id, entries)).map((line) => ({
    ...line,
    external_id: null,
    extent: extentOfLine(JSON.parse(line.geometry) as LineGeometry),
  }));
  const matching = matchEntries(
    {
      ...file,
      things: existing,
      ofEntry: ({ name, course, extent }) => ({
        ...(DEFAULT_NAME.test(name) && { name: undefined }),
        place: course && courseKey(course),
        extent,
      }),
      ofThing: (line) => ({ place: courseKey(line), extent: line.extent }),
      siteNameOf: (line) => sites.nameOf(line.site_id),
    },
    options,
  );

  const kindOfFile = lineKindIn(options.filename) ?? 'track';
  return planAtSites<'lines', LineEntry, StoredLine>(db, job, 'lines', {
    entries,
    matching,
    sites,
    siteMatches,
    changesTo,
    toStored: ({ id, site_id }, entry, before) => ({
      id,
      site_id,
      name: before && DEFAULT_NAME.test(entry.name) ? before.name : entry.name,
      kind: entry.kind ?? before?.kind ?? entry.likelyKind ?? kindOfFile,
      ...entry.course,
    }),
  });
};
