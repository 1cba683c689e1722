import * as z from 'zod';

import { patchOf, withWholeLists } from '../patches';
import { widgetFields, widgetIdField, widgetSchema, type Widget } from './schemas';

/** Each names one widget, and leaves alone those that others have added or changed meanwhile. */
export const widgetChangesSchema = z
  .object({
    add_widget: widgetSchema,
    change_widget: patchOf(widgetFields).extend({ id: widgetIdField }),
    move_widget: z.object({ id: widgetIdField, by: z.int().describe('Places later, or earlier when negative') }),
    remove_widget: z.object({ id: widgetIdField }),
  })
  .partial();
export type WidgetChanges = z.output<typeof widgetChangesSchema>;

export type PlacedWidget = Widget & { id: string };

/** A widget that was stored without an id goes by its place, and keeps that as its id from the next change on. */
export function withWidgetIds(widgets: Widget[]): PlacedWidget[] {
  return widgets.map((widget, index) => ({ ...widget, id: widget.id ?? String(index) }));
}

function moveWidget(widgets: Widget[], { id, by }: { id: string; by: number }): Widget[] {
  const from = widgets.findIndex((widget) => widget.id === id);
  const moved = widgets.filter((widget) => widget.id !== id);
  if (from >= 0) moved.splice(Math.max(0, from + by), 0, widgets[from]);
  return moved;
}

/** The server stores this, and the app shows it while the change waits in the queue. */
export function changeWidgets(present: Widget[], changes: WidgetChanges): Widget[] {
  const { add_widget: added, change_widget: changed, move_widget: move, remove_widget: removed } = changes;
  const widgets: Widget[] = withWidgetIds(present)
    .filter(({ id }) => id !== removed?.id)
    .map((widget) => (widget.id === changed?.id ? { ...widget, ...withWholeLists(widget, changed) } : widget));
  if (added) widgets.push(added);
  return move ? moveWidget(widgets, move) : widgets;
}
