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
  /** From 0 to 1: how much cold air gathers where the device stands. */
  hollow: number;
  position: Position;
}

/** A value for each of a template's channels. An amount or a counter is given as its rate per hour. */
type Signal = (moment: Moment) => Record<string, number>;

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
const rain = ({ hours, trait }: Moment): number =>
  (bump(hours + 80, 2.5) * 3 + bump(hours + 20, 0.8)) * (0.8 + 0.4 * trait);
const battery = (moment: Moment): number => 68 + 28 * moment.trait + 2 * warmth(moment);

/** A spring week: a front brings rain, and the still, clear nights behind it bring frost to the hollows first. */
function air(moment: Moment): { air_temperature: number; humidity: number } {
  const clearing = clamp((moment.hours + 44) / 14, 0, 1);
  const low = 8.5 - 1.5 * moment.hollow - clearing * (5 + 3.5 * moment.hollow);
  return {
    air_temperature: low + (22 + moment.trait - low) * warmth(moment) + 0.25 * drift(moment, 5),
    humidity: Math.min(99, 90 - 52 * warmth(moment) + 14 * rain(moment) + 3 * drift(moment, 7)),
  };
}

/** Whether a machine that runs for `length` hours a day is running, as 1 or 0. */
const shift = ({ hourOfDay, trait }: Moment, length: number): number =>
  Number(cycle(hourOfDay - trait * 24, 24) < length);

/** Rises quickly from 0 to 1 and falls slowly back, as when soil is watered or a tank is filled. */
function refilled({ hours, trait }: Moment, periodHours: number): number {
  const phase = cycle(hours / periodHours + trait * 7, 1);
  return phase < 0.06 ? phase / 0.06 : ((1 - phase) / 0.94) ** 1.4;
}

export const SIGNALS: Record<string, Signal> = {
  soil_probe: (moment) => ({
    soil_moisture: 22.5 + 4 * moment.trait + 9 * refilled(moment, 72) + 0.15 * drift(moment, 6),
    soil_temperature: 13.5 + moment.trait + 4 * warmth(moment),
    battery_level: battery(moment),
  }),
  weather_station: (moment) => ({
    ...air(moment),
    wind_speed: (3 + 11 * warmth(moment) + 4 * rain(moment)) * (1 + 0.3 * drift(moment, 3)),
    rain: rain(moment),
  }),
  irrigation_valve(moment) {
    const running = shift(moment, 8);
    const flow = running * (22 + 14 * moment.trait + drift(moment, 2));
    return { running, flow, pressure: running * (310 + 12 * drift(moment, 3)), water_volume: flow * 3.6 };
  },
  bore_pump(moment) {
    const load = 1 + 0.04 * drift(moment, 5);
    return { running: 1, flow: 38 / load, pressure: 460 * load, current: 41 * load, fault: 0 };
  },
  river_gauge: (moment) => ({
    water_level: 2.4 + moment.trait + 0.7 * bump(moment.hours + 45, 34) + 0.01 * drift(moment, 9),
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
  pump: (moment) => ({
    running: 1,
    pressure: 480 + 70 * moment.trait + 15 * drift(moment, 4),
    flow: 55 + 20 * moment.trait + drift(moment, 5),
    vibration: 2.2 + moment.trait + 0.3 * drift(moment, 2),
    temperature: 48 + 9 * warmth(moment) + drift(moment, 3),
    fault: 0,
  }),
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
  tank: (moment) => ({ tank_level: 42 + 54 * refilled(moment, 260), battery_level: battery(moment) }),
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
