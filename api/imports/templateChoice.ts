import { memoize } from 'es-toolkit';

import { found } from '@/api/platform/scope';
import { completeChannel, type ChannelDraft } from '@/domain/devices/channels';
import { ruleOnChannels, type Template, type TemplateRule } from '@/domain/devices/templates';
import { choiceKey, deviceTypeIn, quoted, RowFault } from '@/domain/imports/cells';
import type { Entry } from '@/domain/imports/entries';

import type { ImportJob } from './plan';

/** A file may give a template's name or its id. */
export function templatesByKey(templates: Template[]): Map<string, Template> {
  return new Map(
    (['id', 'name'] as const).flatMap((part) => templates.map((template) => [choiceKey(template[part]), template])),
  );
}

/** Decides the template and rules of each new device, and counts what the preview has to ask about. */
export class TemplateChoice {
  readonly unknown = new Set<string>();
  rowsWithout = 0;
  private readonly byKey: Map<string, Template>;
  private readonly assigned: Map<string, Template | undefined>;
  private readonly fallback: Template | undefined;
  private readonly keyOf = memoize(choiceKey);

  constructor(private readonly job: ImportJob) {
    const { templates, options } = job;
    const withId = (id: string | null | undefined, field: string): Template | undefined =>
      id
        ? found(
            templates.find((template) => template.id === id),
            'template',
            field,
          )
        : undefined;
    this.byKey = templatesByKey(templates);
    this.assigned = new Map(
      Object.entries(options.templates ?? {}).map(([name, id]) => [name, withId(id, 'templates')]),
    );
    this.fallback = withId(options.template_id, 'template_id');
  }

  named(name: string | undefined): Template | undefined {
    return name ? this.byKey.get(this.keyOf(name)) : undefined;
  }

  /** Of a device that exists. A word such as "Pump" may only be its type, and a name that is not known is asked about. */
  templateAfter({ template: name }: Entry, present: Template | undefined): Template | undefined {
    if (!name || (present && deviceTypeIn(name) === present.type)) return present;
    const known = this.named(name);
    if (!known && !deviceTypeIn(name)) this.unknown.add(name);
    return known ?? (this.assigned.has(name) ? this.assigned.get(name) : present);
  }

  /** A misspelt template skips its row, which would otherwise become a device that raises no alerts. */
  templateOf({ template: name, channels }: Entry): Template | undefined {
    const known = this.named(name);
    // "Pump" is a type as well as a template, and gives way to the kind of pump that was chosen.
    if (name && known) return this.fallback && deviceTypeIn(name) === this.fallback.type ? this.fallback : known;
    if (name && !deviceTypeIn(name)) {
      this.unknown.add(name);
      if (this.assigned.has(name)) return this.assigned.get(name);
      if (!channels) throw new RowFault(`There is no template ${quoted(name)}. Choose one for it`);
    }
    this.rowsWithout++;
    return this.fallback;
  }

  /** A row that lists its own channels gets the rules that those can carry, in their units. */
  rulesOf(template: Template | undefined, channels?: Entry['channels']): TemplateRule[] {
    const rules = template ? (this.job.options.rules?.[template.id] ?? template.rules) : [];
    if (!channels) return rules;
    const ownChannel = ({ key, quantity }: ChannelDraft): ChannelDraft | undefined => {
      const own = channels.find((channel) => channel.key === key);
      return own && completeChannel({ quantity, ...own }, 0);
    };
    return rules.flatMap((rule) => ruleOnChannels(rule, template?.channels ?? [], ownChannel) ?? []);
  }
}
