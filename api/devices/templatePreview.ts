import { chunk, sortBy, uniq, uniqBy } from 'es-toolkit';

import { loadOwnRules } from '@/api/alerts/ownRules';
import { loadProfiles } from '@/api/fleet/load';
import { checkDevices, requireOwned } from '@/api/fleet/store';
import { route } from '@/api/platform/http/route';
import { questionsSignature } from '@/domain/devices/questions';
import { DEVICE_TYPES } from '@/domain/devices/schemas';
import { planChannels, planRules } from '@/domain/devices/templatePlan';
import {
  channelEffects,
  previewTemplate,
  ruleEffects,
  type Effect,
  type TemplatePreview,
} from '@/domain/devices/templatePreview';

import { DEVICES_PLANNED_AT_ONCE, statesById } from './applyTemplate';
import { loadTemplate } from './templates';

const MOST_LISTED = 100;

const idOf = ({ title, detail }: Effect): string => title + detail;

export const templatePreviewRoute = route(previewTemplate, async ({ body, scope, db, services }) => {
  const template = await loadTemplate(db, scope.org_id, body.template_id, 'template_id');
  const newType: Effect = { kind: 'changed', title: 'Type of device', detail: DEVICE_TYPES[template.type].label };
  const effects = new Map<string, TemplatePreview['effects'][number]>();
  const questions = new Map<string, TemplatePreview['questions'][number]>();
  let addsRules = false;

  for (const ids of chunk(uniq(body.ids).sort(), DEVICES_PLANNED_AT_ONCE)) {
    await requireOwned(db, scope, 'device', ids);
    const states = await statesById(db, scope, ids, services.now());
    const rules = await loadOwnRules(db, ids);
    for (const device of await loadProfiles(db, scope, ids)) {
      const { times, values = [] } = states.get(device.id) ?? {};
      const plan = planChannels(template, device.channels, times, body.answers);
      checkDevices([{ ...device, channels: plan.channels }]);
      const rulePlan = planRules(template, plan, rules[device.id] ?? []);
      addsRules ||= rulePlan.added.length > 0;
      const own = [...ruleEffects(rulePlan, plan.channels, body.units), ...channelEffects(device.channels, plan)];
      if (device.type !== template.type) own.push(newType);
      for (const effect of uniqBy(own, idOf))
        effects.set(idOf(effect), { ...effect, count: (effects.get(idOf(effect))?.count ?? 0) + 1 });
      for (const question of plan.questions) questions.set(questionsSignature([question]), { ...question, values });
    }
  }
  const listed = sortBy([...effects.values()], [({ kind }) => Number(kind !== 'warning'), ({ count }) => -count]);
  return {
    effects: listed.slice(0, MOST_LISTED),
    adds_rules: addsRules,
    questions: [...questions.values()].slice(0, MOST_LISTED),
  };
});
