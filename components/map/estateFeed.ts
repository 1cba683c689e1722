import { isEqual } from 'es-toolkit';

import { badgeOf } from '@/domain/devices/badge';
import type { DeviceProfile, DeviceState } from '@/domain/devices/schemas';
import { iconOf } from '@/domain/devices/view';
import { formatAge } from '@/domain/measures/format';
import type { UnitSystem } from '@/domain/measures/units';
import type { Site } from '@/domain/sites/schemas';
import { SECOND } from '@/domain/time';
import { HIDDEN, appearanceCode } from '@/map/protocol';
import type { AreaRow, Batch, LabelRow, LineRow, MapTarget, PinRow, SiteRow } from '@/map/protocol';
import { openAlertsOf } from '@/store/estate/alertIndex';
import { replica, type ReplicaChange } from '@/store/estate/replica';
import { rollups } from '@/store/estate/rollups';
import { serverNow } from '@/store/server/clock';

import { liveLabel, type PinStyle } from './pinStyle';
import type { MapSource } from './source';

export interface FeedOptions {
  /** A site that fails is left out with its areas and devices. */
  siteFilter?(site: Site): boolean;
  /** While there is one, a site with no device that passes is left out too. */
  deviceFilter?(device: DeviceProfile, state: DeviceState, site: Site): boolean;
  pinStyle?: PinStyle;
}

type BatchList = Exclude<keyof Batch, 'reset' | 'hideEmptySites'>;

interface SentPin {
  row: PinRow;
  site: Site;
  device: DeviceProfile;
  state: DeviceState;
}

/** Ages count up, values go stale and maintenance ends with no word from the server. */
const CLOCK_TICK = 10 * SECOND;

/** The state of a device whose creation is still in the write queue. */
const UNHEARD: DeviceState = {
  id: '',
  version: 0,
  status: 'offline',
  alert_level: 'ok',
  blind: false,
  last_seen_at: null,
  values: [],
  times: [],
};

/** Keeps a page in step with the replica. It remembers what the page has, and sends only what differs. */
export class EstateFeed implements MapSource {
  readonly valuesShown = { [Symbol.iterator]: (): Generator<DeviceProfile> => this.devicesWithValuesShown() };
  private options: FeedOptions = {};
  private showsAges = false;
  private units: UnitSystem = 'metric';
  private send: ((batch: Batch) => void) | undefined;
  private batch: Batch = {};
  /** The batch's new and moved pins, by site id. */
  private readonly placed = new Map<string, PinRow[]>();
  private readonly sent = {
    site: new Map<string, SiteRow>(),
    area: new Map<string, AreaRow>(),
    line: new Map<string, LineRow>(),
    device: new Map<string, SentPin>(),
  };
  private readonly slots = new Map<string, number>();
  private labels = new Map<string, LabelRow | undefined>();
  /** A removed alert no longer says whose it was. */
  private readonly deviceOfAlert = new Map<string, string>();

  connect(send: (batch: Batch) => void): () => void {
    this.send = send;
    for (const known of [...Object.values(this.sent), this.slots, this.labels]) known.clear();
    this.batch = { reset: true, hideEmptySites: this.options.deviceFilter !== undefined };
    this.follow('all');
    const unsubscribe = replica.subscribe((change) => this.follow(change));
    const clock = setInterval(() => this.followClock(), CLOCK_TICK);
    return () => {
      unsubscribe();
      clearInterval(clock);
      this.send = undefined;
    };
  }

  configure(options: FeedOptions, units: UnitSystem): void {
    const sameSites = options.siteFilter === this.options.siteFilter;
    this.options = options;
    this.units = units;
    this.batch.hideEmptySites = options.deviceFilter !== undefined;
    if (!this.send) return;
    const now = serverNow();
    if (sameSites) this.sent.device.forEach((pin) => this.syncAppearance(pin, now));
    this.follow(sameSites ? {} : 'all');
  }

  watch(deviceIds: string[]): void {
    this.labels = new Map(deviceIds.map((id) => [id, this.labels.get(id)]));
    this.follow({});
  }

  showAges(showsAges: boolean): void {
    this.showsAges = showsAges;
    if (this.send) this.follow({});
  }

  /** A device that reports its position could drive into sight. */
  private *devicesWithValuesShown(): Generator<DeviceProfile> {
    const measuring = this.options.pinStyle?.measure !== undefined;
    for (const { device, state, row } of this.sent.device.values())
      if (row[1] !== HIDDEN && (measuring || state.fix || this.labels.has(device.id))) yield device;
  }

  private followClock(): void {
    const measuring = this.options.pinStyle?.measure !== undefined;
    const devices: string[] = [];
    replica.maps.devices.forEach(({ id, maintenance_until }) => (measuring || maintenance_until) && devices.push(id));
    this.follow({ devices });
  }

  private follow(change: ReplicaChange): void {
    const now = serverNow();
    const { sites, areas, lines, devices, alerts } = replica.maps;
    const syncPin = (id: string): void => this.syncPin(id, now);
    // A site's devices stand where it does, and come and go with it.
    if (change === 'all' || change.sites) {
      forEachId(sites, this.sent.site, (id) => this.syncSite(id));
      forEachId(areas, this.sent.area, (id) => this.syncArea(id));
      forEachId(lines, this.sent.line, (id) => this.syncLine(id));
      forEachId(devices, this.sent.device, syncPin);
      forEachId(alerts, this.deviceOfAlert, (id) => this.noteAlert(id));
    } else {
      change.areas?.forEach((id) => this.syncArea(id));
      change.lines?.forEach((id) => this.syncLine(id));
      change.devices?.forEach(syncPin);
      change.states?.forEach(syncPin);
      change.alerts?.flatMap((id) => this.noteAlert(id) ?? []).forEach(syncPin);
    }
    for (const id of this.labels.keys()) this.syncLabel(id, now);
    if (this.placed.size > 0) this.batch.pins = [...this.placed];
    this.placed.clear();
    if (Object.keys(this.batch).length > 0) this.send?.(this.batch);
    this.batch = {};
  }

  private noteAlert(id: string): string | undefined {
    const alert = replica.maps.alerts.get(id);
    const deviceId = alert?.device_id ?? this.deviceOfAlert.get(id);
    if (alert) this.deviceOfAlert.set(id, alert.device_id);
    else this.deviceOfAlert.delete(id);
    return deviceId;
  }

  /** A list of the batch, which holds only those that have something in them. */
  private rowsOf<Name extends BatchList>(name: Name): NonNullable<Batch[Name]> {
    this.batch[name] ??= [];
    return this.batch[name] as NonNullable<Batch[Name]>;
  }

  private remove(kind: MapTarget['kind'], id: string): void {
    if (this.sent[kind].delete(id)) this.rowsOf('removed').push({ kind, id });
  }

  private syncSite(id: string): void {
    const site = replica.maps.sites.get(id);
    if (!site || this.options.siteFilter?.(site) === false) return this.remove('site', id);
    const row: SiteRow = [id, site.lat, site.lon, site.name, site.use];
    if (this.sent.site.get(id)?.every((field, index) => field === row[index])) return;
    this.sent.site.set(id, row);
    this.rowsOf('sites').push(row);
  }

  private syncArea(id: string): void {
    const area = replica.maps.areas.get(id);
    if (!area || !this.sent.site.has(area.site_id)) return this.remove('area', id);
    if (!isEqual(area, this.sent.area.get(id))) this.rowsOf('areas').push(area);
    this.sent.area.set(id, area);
  }

  private syncLine(id: string): void {
    const line = replica.maps.lines.get(id);
    if (!line || !this.sent.site.has(line.site_id)) return this.remove('line', id);
    if (!isEqual(line, this.sent.line.get(id))) this.rowsOf('lines').push(line);
    this.sent.line.set(id, line);
  }

  private syncPin(id: string, now: number): void {
    const entry = rollups.counted.get(id);
    if (!entry || !this.sent.site.has(entry.site.id)) return this.remove('device', id);
    const { device, site, state = UNHEARD, lat, lon } = entry;
    const icon = iconOf(device);
    const known = this.sent.device.get(id);
    if (known?.site.id === site.id && known.row[3] === lat && known.row[4] === lon && known.row[5] === icon) {
      known.site = site;
      known.device = device;
      known.state = state;
      return this.syncAppearance(known, now);
    }
    const slot = this.slots.get(id) ?? this.slots.size;
    const pin: SentPin = { row: [slot, HIDDEN, null, lat, lon, icon, id], site, device, state };
    this.restyle(pin, now);
    this.slots.set(id, slot);
    this.sent.device.set(id, pin);
    if (!this.placed.get(site.id)?.push(pin.row)) this.placed.set(site.id, [pin.row]);
  }

  private syncAppearance(pin: SentPin, now: number): void {
    const { row } = pin;
    if (!this.restyle(pin, now)) return;
    if (row[1] === HIDDEN) this.rowsOf('hidden').push(row[0]);
    else this.rowsOf('appearances').push([row[0], row[1], row[2]]);
  }

  /** Gives the row its appearance and measure, and says whether they are new. */
  private restyle({ row, site, device, state }: SentPin, now: number): boolean {
    const appearance =
      this.options.deviceFilter?.(device, state, site) === false ? HIDDEN : this.appearanceOf(device, state, now);
    const measure = appearance === HIDDEN ? null : (this.options.pinStyle?.measure?.(device, state, now) ?? null);
    if (row[1] === appearance && row[2] === measure) return false;
    row[1] = appearance;
    row[2] = measure;
    return true;
  }

  private appearanceOf(device: DeviceProfile, state: DeviceState, now: number): number {
    const { pinStyle } = this.options;
    if (pinStyle?.appearance) {
      const styled = pinStyle.appearance(device, state);
      return styled ? appearanceCode(styled) : HIDDEN;
    }
    const badge = badgeOf(device, state, openAlertsOf(device.id), now);
    return appearanceCode({ status: state.status, alert_level: state.alert_level, badge });
  }

  private syncLabel(id: string, now: number): void {
    const device = replica.maps.devices.get(id);
    if (!device || !this.sent.device.has(id)) return void this.labels.set(id, undefined);
    const state = replica.maps.states.get(id) ?? UNHEARD;
    const label = this.options.pinStyle?.label?.(device, state, now) ?? liveLabel(device, state, now, this.units);
    const text = this.showsAges && label.at ? `${label.text} · ${formatAge(now - label.at)}` : label.text;
    const row: LabelRow = [id, device.name, text, label.stale ?? false];
    if (label.level !== undefined) row.push(label.level);
    if (!isEqual(row, this.labels.get(id))) this.rowsOf('labels').push(row);
    this.labels.set(id, row);
  }
}

/** Visits what there is now, then what there was and is no more. */
function forEachId(
  current: ReadonlyMap<string, unknown>,
  earlier: ReadonlyMap<string, unknown>,
  visit: (id: string) => void,
): void {
  const gone = [...earlier.keys()].filter((id) => !current.has(id));
  current.forEach((_entity, id) => visit(id));
  gone.forEach(visit);
}
