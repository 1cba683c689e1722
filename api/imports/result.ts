import { countBy, sortBy } from 'es-toolkit';

import type { ImportResult, Preview, PreviewRow } from '@/domain/imports/calls';
import type { Interpretation } from '@/domain/imports/interpret';
import { outlineOf, thinnedLine } from '@/domain/imports/shapes';
import type { LineGeometry } from '@/domain/lines/schemas';
import type { Boundary } from '@/domain/sites/schemas';

import type { Plan } from './plan';

/** Past either of these, areas and lines are previewed as points. */
const MOST_OUTLINES = 2000;
const MOST_OUTLINE_TEXT = 5_000_000;

export function resultOf(file: Interpretation, plan: Plan): ImportResult {
  const { create = 0, update = 0, keep = 0 } = countBy(plan.rows, ({ action }) => action);
  return {
    total: file.total,
    created: create,
    updated: update + keep,
    unchanged: keep,
    skipped: sortBy([...file.skipped, ...plan.skipped], ['row']),
    mapping: file.mapping,
    notes: [...file.notes, ...(plan.notes ?? [])],
    also_created: plan.also_created,
  };
}

export function previewOf({ layout, entries }: Interpretation, plan: Plan): Preview {
  let textLeft = MOST_OUTLINE_TEXT;
  const rows = plan.rows.map(
    (
      { entry: { row, name, position, shape, course }, action, site, changes, archived, lineKind },
      index,
    ): PreviewRow => {
      textLeft -= (shape ?? course)?.geometry.length ?? 0;
      const drawn = index < MOST_OUTLINES && textLeft > 0;
      const geometry = drawn && shape ? outlineOf(JSON.parse(shape.geometry) as Boundary) : undefined;
      const line =
        drawn && course && lineKind
          ? { kind: lineKind, geometry: thinnedLine(JSON.parse(course.geometry) as LineGeometry) }
          : undefined;
      return {
        row,
        action,
        name,
        site,
        changes,
        archived,
        lat: position?.lat,
        lon: position?.lon,
        hectares: shape?.hectares,
        geometry,
        line,
      };
    },
  );
  return {
    ...layout,
    rows,
    questions: plan.matching.questions,
    unanswered: plan.matching.unanswered,
    rows_without_site: entries.filter(({ site }) => !site).length,
    template_counts: [],
    rows_without_template: 0,
    unknown_templates: [],
    ...plan.templates,
  };
}
