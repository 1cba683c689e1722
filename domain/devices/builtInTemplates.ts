import { proposedClearThreshold } from '../alerts/clearing';
import type { Severity } from '../alerts/schemas';
import { STATE_THRESHOLD } from '../alerts/thresholds';
import { QUANTITIES, type Quantity } from '../measures/quantities';
import { USE_NAMES, type Use } from '../sites/uses';
import type { ChannelDraft } from './channels';
import type { DeviceType } from './schemas';
import { NOT_REPORTING, type Template, type TemplateRule } from './templates';

/** A channel in its quantity's metric unit, with the quantity's name as its key. */
function measured(quantity: Quantity, label = QUANTITIES[quantity].label): ChannelDraft {
  const { metric: unit, kind } = QUANTITIES[quantity];
  return { key: quantity, label, unit, kind, quantity, expected_interval_s: null, aliases: [] };
}

function onOff(key: string, label: string): ChannelDraft {
  return { ...measured('running', label), key, quantity: null };
}

function rule(
  name: string,
  severity: Severity,
  [channel, condition, threshold]: [string, TemplateRule['condition'], number],
  minutes: number,
): TemplateRule {
  return { name, severity, channel, condition, threshold, duration_s: minutes * 60 };
}

function template(
  [id, name, type, everyMinutes]: [string, string, DeviceType, number],
  channels: (Quantity | ChannelDraft)[],
  ...rules: TemplateRule[]
): Omit<Template, 'use'> {
  const drafts = channels.map((channel) => (typeof channel === 'string' ? measured(channel) : channel));
  function withClearThreshold(rule: TemplateRule): TemplateRule {
    const watched = drafts.find(({ key }) => key === rule.channel);
    return { clear_threshold: proposedClearThreshold(rule, watched, 'metric'), ...rule };
  }
  return {
    id,
    name,
    type,
    expected_interval_s: everyMinutes * 60,
    channels: drafts,
    rules: [...rules.map(withClearThreshold), NOT_REPORTING],
  };
}

const BATTERY = measured('battery_level', 'Battery');
const FAULT = onOff('fault', 'Fault');
const LOW_BATTERY = rule('Low battery', 'warning', ['battery_level', 'below', 20], 60);
const LOW_TANK = rule('Water shortage', 'critical', ['tank_level', 'below', 20], 30);
export const WATER_SHORTAGE = {
  ...LOW_TANK,
  clear_threshold: proposedClearThreshold(LOW_TANK, measured('tank_level'), 'metric'),
};
const EQUIPMENT_FAILURE = rule('Equipment failure', 'critical', ['fault', 'above', STATE_THRESHOLD], 0);
const NO_FLOW: TemplateRule = {
  ...rule('Running with no flow', 'critical', ['flow', 'below', 0.1], 5),
  clear_threshold: 0.2,
  only_while: { channel: 'running', condition: 'above', threshold: STATE_THRESHOLD },
};

const BY_USE: Partial<Record<Use, Omit<Template, 'use'>[]>> = {
  agriculture: [
    template(
      ['soil_probe', 'Soil probe', 'sensor', 15],
      ['soil_moisture', 'soil_temperature', BATTERY],
      rule('Low soil moisture', 'critical', ['soil_moisture', 'below', 20], 30),
    ),
    template(
      ['weather_station', 'Weather station', 'weather_station', 10],
      ['air_temperature', 'humidity', 'wind_speed', 'rain'],
      rule('Frost risk', 'critical', ['air_temperature', 'below', 2], 0),
      rule('High wind', 'warning', ['wind_speed', 'above', 40], 10),
    ),
    template(
      ['irrigation_valve', 'Irrigation valve or pivot', 'irrigation', 5],
      ['running', 'flow', 'pressure', measured('water_volume', 'Water applied')],
      rule('High line pressure', 'warning', ['pressure', 'above', 600], 5),
    ),
    template(
      ['bore_pump', 'Bore pump', 'pump', 5],
      ['running', 'flow', 'pressure', measured('current', 'Motor current'), FAULT],
      EQUIPMENT_FAILURE,
      rule('Abnormal operation', 'warning', ['pressure', 'above', 700], 5),
      NO_FLOW,
    ),
  ],
  environmental: [
    template(
      ['river_gauge', 'River gauge', 'sensor', 15],
      ['water_level', 'water_temperature', BATTERY],
      rule('Fast rise', 'critical', ['water_level', 'rate_change', 0.3], 0),
      { ...rule('Flood', 'critical', ['water_level', 'above', 0], 0), follows_mark: 'high', clear_threshold: null },
    ),
    template(
      ['water_quality_sonde', 'Water quality sonde', 'sensor', 15],
      ['dissolved_oxygen', 'ph', 'turbidity', 'conductivity', 'water_temperature'],
      rule('Low oxygen', 'critical', ['dissolved_oxygen', 'below', 4], 30),
    ),
    template(
      ['rain_gauge', 'Rain gauge', 'sensor', 15],
      ['rain', BATTERY],
      rule('Heavy rain', 'warning', ['rain', 'above', 10], 0),
    ),
    template(
      ['air_quality', 'Air quality', 'sensor', 10],
      [measured('pm25', 'PM2.5'), 'air_temperature', 'humidity'],
      rule('Poor air', 'warning', ['pm25', 'above', 35], 60),
    ),
  ],
  industrial: [
    template(
      ['pump', 'Pump', 'pump', 1],
      ['running', 'pressure', 'vibration', measured('temperature', 'Bearing temperature'), FAULT, 'flow'],
      EQUIPMENT_FAILURE,
      rule('Abnormal operation', 'warning', ['vibration', 'above', 7.1], 5),
      NO_FLOW,
    ),
    template(
      ['flow_meter', 'Flow meter', 'sensor', 5],
      ['flow', measured('water_volume', 'Total volume')],
      rule('Reverse flow', 'warning', ['flow', 'below', -0.5], 10),
    ),
    template(
      ['cold_room', 'Cold room', 'sensor', 5],
      [measured('temperature', 'Room temperature'), 'humidity', onOff('door_open', 'Door open')],
      rule('Cooling failure', 'critical', ['temperature', 'above', 8], 30),
      rule('Door left open', 'warning', ['door_open', 'above', STATE_THRESHOLD], 15),
    ),
    template(
      ['power_meter', 'Power meter', 'sensor', 5],
      ['power', 'energy', 'current'],
      rule('High load', 'warning', ['power', 'above', 100], 15),
    ),
  ],
  remote_asset: [
    template(
      ['tank', 'Tank', 'sensor', 30],
      ['tank_level', BATTERY],
      WATER_SHORTAGE,
      rule('Falling fast', 'warning', ['tank_level', 'rate_change', -3], 60),
      LOW_BATTERY,
    ),
    template(
      ['trough', 'Trough', 'sensor', 30],
      [measured('tank_level', 'Trough level'), BATTERY],
      rule('Water shortage', 'critical', ['tank_level', 'below', 30], 60),
      LOW_BATTERY,
    ),
    template(
      ['solar_battery', 'Solar and battery', 'other', 15],
      [BATTERY, 'battery_voltage', measured('power', 'Solar power')],
      rule('Low battery', 'warning', ['battery_level', 'below', 30], 30),
    ),
    template(['tracker', 'Tracker', 'other', 10], [BATTERY, 'latitude', 'longitude'], LOW_BATTERY),
  ],
};

export const BUILT_IN_TEMPLATES: Template[] = USE_NAMES.flatMap((use) =>
  (BY_USE[use] ?? []).map((entry) => ({ ...entry, use })),
);
