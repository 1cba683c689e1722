import * as z from 'zod';

import { idField, nameField, textField } from '../fields';
import { channelListField, MAX_LINES, PLOT_DEFAULTS, plotSchema } from '../graphs/schemas';

export const MAX_WIDGETS = 40;
const MAX_LISTED_CHANNELS = 100;

export const VIEW_KINDS = ['dashboard', 'graph'] as const;
export type ViewKind = (typeof VIEW_KINDS)[number];

export const VISIBILITIES = {
  private: { label: 'Private', detail: 'Only you', icon: 'lock' },
  team: { label: 'Team', detail: 'Admins and operators', icon: 'account-multiple' },
  org: { label: 'Organisation', detail: 'Everyone; viewers see only their own sites', icon: 'domain' },
} as const;
export const visibilityField = z.enum(['private', 'team', 'org']);
export type Visibility = z.infer<typeof visibilityField>;

export const WIDGET_TYPES = {
  line: { label: 'Line graph', icon: 'chart-line', mostChannels: MAX_LINES },
  value: { label: 'Value tile', icon: 'numeric', mostChannels: MAX_LISTED_CHANNELS },
  status: { label: 'Status list', icon: 'list-status', mostChannels: MAX_LISTED_CHANNELS },
} as const;
export const widgetTypeField = z.enum(['line', 'value', 'status']);

const plotOptions = {
  range: plotSchema.shape.range.default(PLOT_DEFAULTS.range),
  aggregation: plotSchema.shape.aggregation.default(PLOT_DEFAULTS.aggregation),
  show_annotations: z.boolean().default(PLOT_DEFAULTS.show_annotations),
};

export const widgetIdField = textField(40).min(1);

export const widgetFields = plotSchema.extend({
  type: widgetTypeField,
  title: textField(120),
  channel_ids: channelListField(MAX_LISTED_CHANNELS),
});

/** It may be left without channels, when they are deleted or their share ends. */
export const widgetSchema = widgetFields
  .extend({
    id: widgetIdField.optional().describe('Given by the server when it is left out'),
    title: widgetFields.shape.title.default(''),
    ...plotOptions,
  })
  .refine((widget) => widget.type !== 'line' || widget.channel_ids.length <= MAX_LINES, {
    path: ['channel_ids'],
    error: `A line graph takes at most ${MAX_LINES} channels`,
  });
export type Widget = z.output<typeof widgetSchema>;

export const CHANNELS_GONE = 'These channels have been deleted, or are no longer shared with you.';

export function widgetTitle({ title, type }: Widget): string {
  return title || WIDGET_TYPES[type].label;
}

const named = { name: nameField, visibility: visibilityField };
const made = { id: idField.optional(), visibility: visibilityField.default('private') };
const stored = { id: idField, org_id: idField, owner_id: idField.nullable() };
const widgetsField = z.array(widgetSchema).max(MAX_WIDGETS, `A dashboard holds at most ${MAX_WIDGETS} widgets`);

export const dashboardFields = z.object({ ...named, widgets: widgetsField });
export const newDashboardSchema = dashboardFields.extend({ ...made, widgets: widgetsField.default([]) });
export const dashboardSchema = dashboardFields.extend(stored);
export type Dashboard = z.output<typeof dashboardSchema>;

export const graphFields = plotSchema.extend({
  ...named,
  channel_ids: plotSchema.shape.channel_ids.min(1, 'Choose a channel'),
});
export const newGraphSchema = graphFields.extend({ ...made, ...plotOptions });
export const savedGraphSchema = plotSchema.extend({ ...named, ...stored });
export type SavedGraph = z.output<typeof savedGraphSchema>;
