// Written here because the published parser that we tried reads "-34.28, 140.6" as degrees and minutes, 50 km off.
import { uniqBy } from 'es-toolkit';

import type { Position } from '../devices/view';

type Axis = keyof Position;

interface Angle {
  degrees: number;
  /** Known when a compass letter was typed. */
  axis: Axis | undefined;
  /** 1 for degrees alone, 3 with minutes and seconds. */
  parts: number;
}

const LIMITS = { lat: 90, lon: 180 };
const AXES: Record<string, Axis | undefined> = { N: 'lat', S: 'lat', E: 'lon', W: 'lon' };
const LONGEST_TEXT = 100;

const NUMBER = '(\\d+(?:[.,]\\d+)?|\\.\\d+)';
const ANGLE = new RegExp(
  `^([NSEW])? ?([+-])? ?${NUMBER}(?:(?: ?[°:] ?| )${NUMBER}(?:(?: ?[':] ?| )${NUMBER}(?: ?")?| ?')?| ?°)? ?([NSEW])?$`,
);

/** Keyboards and word processors each have their own minus, degree sign and quotes. */
function tidy(text: string): string {
  return text
    .toUpperCase()
    .replace(/[−–—]/g, '-')
    .replace(/[º˚]/g, '°')
    .replace(/[′’‘´`]/g, "'")
    .replace(/[″”“]|''/g, '"')
    .replace(/[\s()]+/g, ' ')
    .trim();
}

/** Weather services and aviation write 142-06-10E. Without its letter, 34-10 could be a date or a range. */
const HYPHENATED = /^([NSEW] ?\d+(-[\d.,]+){1,2}|\d+(-[\d.,]+){1,2} ?[NSEW])$/;

function angleOf(text: string): Angle | null {
  const match = ANGLE.exec(text.trim().replace(HYPHENATED, (angle) => angle.replaceAll('-', ':')));
  if (!match) return null;
  const [, before, sign, whole, minutes, seconds, after] = match;
  const letter = before ?? after;
  const southOrWest = letter === 'S' || letter === 'W';
  const parts = [whole, minutes, seconds].filter(Boolean);
  const numbers = parts.map((part) => Number(part.replace(',', '.')));
  const contradicts = (before && after) || (letter && sign && (sign === '-') !== southOrWest);
  const misshapen = parts.slice(0, -1).some((part) => /\D/.test(part)) || numbers.slice(1).some((part) => part >= 60);
  if (contradicts || misshapen) return null;
  const size = numbers.reduce((sum, part, index) => sum + part / 60 ** index, 0);
  return { degrees: sign === '-' || southOrWest ? 0 - size : size, axis: AXES[letter], parts: parts.length };
}

/** One latitude or longitude: decimal with a point or a comma, or degrees, minutes and seconds. */
export function parseCoordinate(text: string, axis: Axis): number | null {
  const angle = text.length <= LONGEST_TEXT ? angleOf(tidy(text)) : null;
  return angle && (angle.axis ?? axis) === axis && Math.abs(angle.degrees) <= LIMITS[axis] ? angle.degrees : null;
}

/** Every way of reading the text as two angles. */
function pairsIn(text: string): [Angle, Angle][] {
  return [...text].flatMap((character, index): [Angle, Angle][] => {
    const separates = ' ,;/'.includes(character);
    if (!separates && !AXES[character] && !AXES[text[index - 1]]) return [];
    const first = angleOf(text.slice(0, index));
    const second = angleOf(text.slice(separates ? index + 1 : index));
    return first && second ? [[first, second]] : [];
  });
}

/** A pair, latitude first unless letters say otherwise. Null when it is none, or can be read in two ways. */
export function parsePosition(typed: string): Position | null {
  if (typed.length > LONGEST_TEXT) return null;
  const text = tidy(typed);
  // "52,5" is more likely half of a pair than a place given to the nearest degree.
  if (/^-?\d+,\d+$/.test(text)) return null;
  const pairs = pairsIn(text);
  const alike = pairs.filter(([first, second]) => first.parts === second.parts);
  const marked = /[°NSEW]/.test(text) ? pairs.filter(([first, second]) => !first.axis === !second.axis) : [];
  const readings = uniqBy(alike.length > 0 ? alike : marked, (pair) => JSON.stringify(pair));
  if (readings.length !== 1) return null;
  const [first, second] = readings[0];
  const [lat, lon] = first.axis === 'lon' ? [second, first] : [first, second];
  const lettered = lat.axis === 'lat' && lon.axis === 'lon';
  if (!lettered && (lat.axis || lon.axis)) return null;
  const inRange = Math.abs(lat.degrees) <= LIMITS.lat && Math.abs(lon.degrees) <= LIMITS.lon;
  return inRange ? { lat: lat.degrees, lon: lon.degrees } : null;
}

/** Six decimals are a tenth of a metre. */
export function formatPosition({ lat, lon }: Position): string {
  return `${Number(lat.toFixed(6))}, ${Number(lon.toFixed(6))}`;
}
