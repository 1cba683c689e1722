import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { PALETTES } from '@/constants/theme';

const { ok, warning, alarm, offline, info, border, background, onStatus } = PALETTES.dark;

const RIVER = 'M-20 470C90 430 150 500 240 462S350 392 430 418 540 400 620 340';
const TRACKS = 'M-20 318L620 236M222 -20L268 452M392 -20L424 262M322 424L376 820M-20 668L620 578';
const FIELDS = [
  [ok, 'M132 311L240 297L253 432L204 450L146 442Z'],
  [alarm, 'M266 294L372 280L385 392L336 402L278 426Z'],
  [ok, 'M116 160L224 146L237 273L130 287Z'],
  [warning, 'M252 150L396 132L411 251L264 270Z'],
  [ok, 'M340 452L420 446L500 440L516 580L361 602Z'],
  [offline, 'M424 128L560 110L575 230L438 247Z'],
  [offline, 'M0 328L120 313L133 438L10 432Z'],
  [offline, 'M102 30L210 16L223 134L114 148Z'],
  [offline, 'M364 626L520 604L536 750L383 772Z'],
  [offline, 'M176 653L336 631L350 740L190 762Z'],
];
const PIVOTS = [
  { cx: 462, cy: 332, r: 60 },
  { cx: 236, cy: 554, r: 66 },
];

const DISC = 'M0 -14A14 14 0 1 0 0 14A14 14 0 1 0 0 -14';
const FINE = { colour: ok, shape: DISC, glyph: 'M-6 0L-2 4.5L6 -4.5' };
const PINS = [
  { ...FINE, at: '190 364' },
  { ...FINE, at: '462 332' },
  { ...FINE, at: '236 554' },
  { ...FINE, at: '175 202' },
  { ...FINE, at: '432 518' },
  { colour: warning, shape: 'M0 -16L16 12H-16Z', glyph: 'M0 -6V1M0 7V7.1', at: '328 196' },
  { colour: alarm, shape: 'M-7 -16H7L16 -7V7L7 16H-7L-16 7V-7Z', glyph: 'M0 -8V2M0 8V8.1', at: '324 348' },
];

/** Fields, pivots and pins as the map draws them. The middle band holds the story, since a phone shows only that. */
export function Countryside(): ReactNode {
  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox="70 0 480 720"
      preserveAspectRatio="xMidYMid slice"
      style={StyleSheet.absoluteFill}
    >
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        <Path d={TRACKS} stroke={border} strokeWidth={2} />
        <Path d={RIVER} stroke={info} strokeOpacity={0.35} strokeWidth={7} />
        <G fillOpacity={0.1} strokeOpacity={0.5} strokeWidth={1.2}>
          {FIELDS.map(([colour, outline]) => (
            <Path key={outline} d={outline} fill={colour} stroke={colour} opacity={colour === offline ? 0.5 : 1} />
          ))}
          {PIVOTS.map((pivot) => (
            <Circle key={pivot.cx} {...pivot} fill={ok} stroke={ok} />
          ))}
        </G>
        {PINS.map(({ at, colour, shape, glyph }) => (
          <G key={at} transform={`translate(${at})`}>
            {colour === alarm && <Circle r={32} fill={alarm} fillOpacity={0.2} />}
            <Path d={shape} fill={colour} stroke={background} strokeWidth={2} />
            <Path d={glyph} stroke={onStatus} strokeWidth={3} />
          </G>
        ))}
      </G>
    </Svg>
  );
}
