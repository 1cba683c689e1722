import { compact, uniq } from 'es-toolkit';

import { BADGES } from '@/domain/devices/badge';
import { STATUS_INFO } from '@/domain/devices/status';
import { boxAt, centreOf, encloses } from '@/domain/layers/mercator';
import { countOf, formatHectares } from '@/domain/measures/format';

import type { Frame } from '../frame';
import { leadPinOf } from '../model/leadPin';
import type { Scene } from '../model/scene';
import type { Tally } from '../model/tally';
import type { Cluster, Feature, Site } from '../model/features';
import type { World } from '../model/world';
import type { MapOptions } from '../protocol';

type Subject = Feature | Cluster;

function tallyWords({ total, alarm, warning, offline }: Tally): (string | 0)[] {
  return [
    countOf(total, 'device'),
    alarm && countOf(alarm, 'alarm'),
    warning && countOf(warning, 'warning'),
    offline && countOf(offline, 'offline', 'offline'),
  ];
}

function leadValueOf(subject: Site | Cluster, world: World, { scale }: MapOptions): string | undefined {
  const text = world.labels.get(leadPinOf(subject, scale)?.id ?? '')?.text;
  return text && scale && subject.tally.total > 1 ? `${scale.worst.word} ${text}` : text;
}

function wordsFor(subject: Subject, world: World, options: MapOptions): (string | 0 | false | null | undefined)[] {
  if (!('kind' in subject))
    return [
      'Cluster',
      ...tallyWords(subject.tally),
      subject.siteCount && countOf(subject.siteCount, 'site'),
      leadValueOf(subject, world, options),
    ];
  if (subject.kind === 'line') return [subject.name, subject.lineKind];
  if (subject.kind === 'area') return [subject.name, 'area', formatHectares(subject.hectares, options.units)];
  if (subject.kind === 'site')
    return [
      subject.name,
      'site',
      ...tallyWords(subject.tally),
      leadValueOf(subject, world, options),
      options.weather[subject.id]?.text,
    ];
  const { appearance } = subject;
  const label = world.labels.get(subject.id);
  const standing = uniq([
    appearance && STATUS_INFO[appearance.status].label,
    appearance?.badge && BADGES[appearance.badge].label,
  ]);
  return [label?.name ?? 'Device', ...standing, label?.text, !options.live && 'not live'];
}

/** An unseen button over each feature on the canvas, for the keyboard and for screen readers. */
export class Buttons {
  private readonly holder: HTMLElement;
  private readonly onPress: (subject: Subject) => void;
  private buttons = new Map<string, HTMLButtonElement>();

  constructor(holder: HTMLElement, onPress: (subject: Subject) => void) {
    this.holder = holder;
    this.onPress = onPress;
  }

  setBusy(busy: boolean): void {
    this.holder.setAttribute('aria-busy', String(busy));
  }

  /** For when the map starts to move from under them. */
  outdate(): void {
    this.holder.classList.add('outdated');
    this.setBusy(true);
  }

  update({ frame, markers, names }: Scene, view: Frame, world: World, options: MapOptions): void {
    const shiftX = (frame.world.left - view.world.left) * frame.scale;
    const shiftY = (frame.world.top - view.world.top) * frame.scale;
    const drawn = [
      ...markers.map((marker) => ({ feature: marker.member ?? marker.cluster, box: boxAt(marker, marker.radius) })),
      ...names,
    ];
    const earlier = this.buttons;
    this.buttons = new Map();
    for (const { feature, box } of drawn) {
      const { x, y } = centreOf(box);
      const key = 'kind' in feature ? `${feature.kind} ${feature.id}` : `cluster ${feature.members[0].id}`;
      if (this.buttons.has(key) || !encloses(view.canvas, boxAt({ x: x + shiftX, y: y + shiftY }))) continue;
      // Keeping the element keeps the focus through live updates.
      const button = earlier.get(key) ?? this.holder.appendChild(document.createElement('button'));
      earlier.delete(key);
      this.buttons.set(key, button);
      button.onclick = () => this.onPress(feature);
      button.setAttribute('aria-label', compact(wordsFor(feature, world, options)).join(', '));
      Object.assign(button.style, {
        left: `${Math.round(box.left + shiftX)}px`,
        top: `${Math.round(box.top + shiftY)}px`,
        width: `${Math.round(box.right - box.left)}px`,
        height: `${Math.round(box.bottom - box.top)}px`,
      });
    }
    earlier.forEach((button) => button.remove());
    this.holder.classList.remove('outdated');
  }
}
