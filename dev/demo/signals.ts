import { clamp } from 'es-toolkit';

import type { Position } from '@/domain/devices/view';

import { positionAt } from './plans';

/** One device at one moment. */
export interface Moment {
  /** Since the demo started, so negative in its history. */
  hours: number;
  /** By the sun, from 0 to 24. */
  hourOfDay: number;
  /** From 0 to 1 and fixed for a device, so that no two behave alike. */
  trait: number;
  /** Likewise, but shared by the devices of one field. */
  fieldTrait: number;
  /** From 0 to 1: how much cold air gathers where the device stands. */
  hollow: number;
  position: Position;
}

export type Values = Record<string, number>;

/** The conditions that a device measures. An amount or a counter is given as its rate per hour. */
type Signal = (moment: Moment) => Values;

const HOURS_IN_A_YEAR = 8760;
const HOURS_BETWEEN_FRONTS = 290;
const WATERING = { everyHours: 168, forHours: 12 };
const TURN = 2 * Math.PI;

const cycle = (value: number, length: number): number => ((value % length) + length) % length;
const bump = (distance: number, width: number): number => Math.exp(-((distance / width) ** 2));

/** Wanders smoothly between -1 and 1. */
function drift({ hours, trait }: Moment, periodHours: number): number {
  const angle = (TURN * hours) / periodHours + trait * 97;
  return 0.6 * Math.sin(angle) + 0.3 * Math.sin(angle * 2.71) + 0.1 * Math.sin(angle * 23.3);
}

/** From 0 at five in the morning to 1 at three in the afternoon. */
function warmth({ hourOfDay }: Moment): number {
  const sinceDawn = cycle(hourOfDay - 5, 24);
  return (1 - Math.cos(Math.PI * (sinceDawn < 10 ? sinceDawn / 10 : (24 - sinceDawn) / 14))) / 2;
}

const sun = ({ hourOfDay }: Moment): number => Math.max(0, Math.sin((Math.PI * (hourOfDay - 6)) / 12));

/** From 0 to 1. It last peaked `hoursAgo` before the demo started, as it does with each front. */
function withFronts({ hours }: Moment, hoursAgo: number, width: number): number {
  const half = HOURS_BETWEEN_FRONTS / 2;
  const strength = 0.7 + 0.3 * Math.cos(hours / 700);
  return strength * bump(cycle(hours + hoursAgo + half, HOURS_BETWEEN_FRONTS) - half, width);
}

const rain = (moment: Moment): number =>
  (3 * withFronts(moment, 80, 2.5) + bump(moment.hours + 20, 0.8)) * (0.8 + 0.4 * moment.trait);
const battery = (moment: Moment): number => 68 + 28 * moment.trait + 2 * warmth(moment);

/** Winter gives way to spring. The still, clear nights behind the last front bring frost to the hollows first. */
function air(moment: Moment): { air_temperature: number; humidity: number } {
  const { hours, hollow, trait } = moment;
  const winter = Math.max(0, -Math.sin((TURN * hours) / HOURS_IN_A_YEAR));
  const clearing = clamp((hours + 44) / 14, 0, 1);
  const low = 8.5 - 3 * winter - 1.5 * hollow - clearing * (5 + 3.5 * hollow);
  const high = 23 + trait - 7 * winter + 2 * drift(moment, 400) + hours / HOURS_IN_A_YEAR;
  return {
    air_temperature: low + (high - low) * warmth(moment) + 0.25 * drift(moment, 5),
    humidity: Math.min(99, 90 - 52 * warmth(moment) + 14 * rain(moment) + 3 * drift(moment, 7)),
  };
}

/** Whether a machine that runs for `length` hours a day is running, as 1 or 0. */
const shift = ({ hours, trait }: Moment, length: number): number => Number(cycle(hours + 3 + 12 * trait, 24) < length);

/** Rises from 0 to 1 and falls slowly back, as when soil is watered or a tank is filled. */
function refilled(hoursSince: number, { everyHours, forHours }: typeof WATERING): number {
  const hours = cycle(hoursSince, everyHours);
  return hours < forHours ? hours / forHours : (everyHours - hours) / (everyHours - forHours);
}

const hoursSinceWatering = ({ hours, fieldTrait }: Moment): number =>
  cycle(hours + fieldTrait * WATERING.everyHours, WATERING.everyHours);

export const SIGNALS: Record<string, Signal> = {
  soil_probe(moment) {
    // A crop drinks by day, so the soil dries in steps.
    const step = 0.02 * Math.sin((TURN * (13 - moment.hourOfDay)) / 24);
    return {
      water_left: 0.08 + 0.9 * refilled(hoursSinceWatering(moment), WATERING) + step,
      soil_temperature: 13.5 + moment.trait + 4 * warmth(moment),
      battery_level: battery(moment),
    };
  },
  frost_station: air,
  weather_station: (moment) => ({
    ...air(moment),
    wind_speed: (3 + 11 * warmth(moment) + 4 * rain(moment)) * (1 + 0.3 * drift(moment, 3)),
    wind_direction: 225 + 60 * drift(moment, 30),
    solar_radiation: 880 * sun(moment) * (1 - 0.7 * withFronts(moment, 80, 14)),
    rain: rain(moment),
  }),
  irrigation_valve(moment) {
    const running = Number(hoursSinceWatering(moment) < WATERING.forHours);
    const flow = running * (130 + 40 * moment.trait + 3 * drift(moment, 2));
    return { running, flow, pressure: running * (310 + 12 * drift(moment, 3)), water_volume: flow * 3.6 };
  },
  bore_pump(moment) {
    const load = 1 + 0.04 * drift(moment, 5);
    return { running: 1, flow: 38 / load, pressure: 460 * load, current: 41 * load, fault: 0 };
  },
  river_gauge: (moment) => ({
    water_level: 2.4 + moment.trait + 0.7 * withFronts(moment, 45, 34) + 0.01 * drift(moment, 9),
    water_temperature: 15 + 1.5 * warmth(moment),
    battery_level: battery(moment),
  }),
  water_quality_sonde: (moment) => ({
    dissolved_oxygen: 6.2 + moment.trait + 2.2 * warmth(moment) + 0.2 * drift(moment, 4),
    ph: 7.3 + 0.5 * warmth(moment),
    turbidity: 24 + 45 * bump(moment.hours + 68, 14) + 3 * drift(moment, 6),
    conductivity: 260 + 90 * moment.trait + 12 * drift(moment, 50),
    water_temperature: 15.5 + 2.5 * warmth(moment),
  }),
  rain_gauge: (moment) => ({ rain: rain(moment), battery_level: battery(moment) }),
  air_quality: (moment) => ({ ...air(moment), pm25: 8 + 3 * drift(moment, 8) + 48 * bump(moment.hours + 110, 4) }),
  pump(moment) {
    const running = shift(moment, 20);
    return {
      running,
      pressure: running * (480 + 70 * moment.trait + 15 * drift(moment, 4)),
      flow: running * (55 + 20 * moment.trait + drift(moment, 5)),
      vibration: running * (2.2 + moment.trait + 0.3 * drift(moment, 2)),
      temperature: 28 + 20 * running + 9 * warmth(moment) + drift(moment, 3),
      fault: 0,
    };
  },
  flow_meter(moment) {
    const flow = 60 + 80 * moment.trait + 40 * warmth(moment) + 5 * drift(moment, 3);
    return { flow, water_volume: flow * 3.6 };
  },
  cold_room: (moment) => ({
    temperature: 3.5 + moment.trait + 0.7 * drift(moment, 2.5),
    humidity: 90 + 2 * drift(moment, 4),
    door_open: 0,
  }),
  power_meter(moment) {
    const power = 48 + 15 * moment.trait + 24 * warmth(moment) + 4 * drift(moment, 3);
    return { power, energy: power, current: power * 1.6 };
  },
  tank: (moment) => ({
    tank_level: 60 + 36 * refilled(moment.hours + 260 * moment.trait, { everyHours: 260, forHours: 14 }),
    battery_level: battery(moment),
  }),
  trough: (moment) => ({ tank_level: 92 - 30 * warmth(moment) + 5 * drift(moment, 5), battery_level: battery(moment) }),
  solar_battery: (moment) => ({
    battery_level: 64 + 34 * warmth(moment),
    battery_voltage: 12.2 + 1.3 * sun(moment),
    power: 0.32 * sun(moment),
  }),
  tracker(moment) {
    const angle = (TURN * moment.hours) / 5;
    const reach = 1 + 0.2 * Math.sin(3 * angle);
    const { lat, lon } = positionAt({ ...moment.position, turn: 0 }, [
      1900 * reach * Math.cos(angle),
      1200 * reach * Math.sin(angle),
    ]);
    return { battery_level: battery(moment), latitude: lat, longitude: lon };
  },
};
