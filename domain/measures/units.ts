export const UNIT_SYSTEMS = ['metric', 'us'] as const;
export type UnitSystem = (typeof UNIT_SYSTEMS)[number];

export interface Unit {
  symbol: string;
  /** The value in the dimension's base unit is `value * factor + offset`. */
  factor: number;
  offset: number;
  system?: UnitSystem;
  spellings: string[];
}

/** Also writes a negative power as a division: `W⋅m⁻²` is `w/m2`. */
function fold(spelling: string): string {
  return (
    spelling
      .normalize('NFKC')
      // Case alone tells a river's megalitres a day from a dosing pump's millilitres.
      .replace(/^ML(?=\/[dD])/, 'megalitres')
      .toLowerCase()
      .replace(/[\u22c5·. ]([a-z]+)\^?[\u2212-](?:1|(\d))$/, '/$1$2')
      .replace(/[\s^]/g, '')
      .replace('μ', 'u')
  );
}

function unit(symbol: string, factor: number, system?: UnitSystem, otherSpellings = '', offset = 0): Unit {
  return {
    symbol,
    factor,
    offset,
    system,
    spellings: [symbol, ...otherSpellings.split(' ').filter(Boolean)].map(fold),
  };
}

const GALLON = 3.785411784;
/** In J/m². */
const LANGLEY = 41_868;

/** The first unit of each dimension is its base. Spellings are those that loggers and spreadsheets use. */
export const DIMENSIONS = {
  temperature: [
    unit('°C', 1, 'metric', 'c ºc degc celsius cel'),
    unit('°F', 5 / 9, 'us', 'f ºf degf fahrenheit', -160 / 9),
    unit('K', 1, 'metric', 'kelvin', -273.15),
  ],
  share: [
    unit('%', 1, undefined, 'percent pct %rh %vwc vwc% vol%'),
    unit('m³/m³', 100, undefined, 'cm3/cm3 v/v fraction'),
  ],
  length: [
    unit('m', 1, 'metric', 'metre metres meter meters mahd maod masl'),
    unit('cm', 0.01, 'metric'),
    unit('mm', 0.001, 'metric'),
    unit('in', 0.0254, 'us', 'inch inches'),
    unit('ft', 0.3048, 'us', 'feet foot'),
  ],
  speed: [
    unit('km/h', 1, 'metric', 'kph kmh'),
    unit('m/s', 3.6, 'metric', 'mps meters/second'),
    unit('mph', 1.609344, 'us'),
    unit('kn', 1.852, undefined, 'kt knots'),
  ],
  pressure: [
    unit('kPa', 1, 'metric', 'cbar'),
    unit('hPa', 0.1, 'metric', 'mbar mb'),
    unit('Pa', 0.001, 'metric'),
    unit('bar', 100, 'metric'),
    unit('MPa', 1000, 'metric'),
    unit('mmHg', 0.133322387, 'metric'),
    unit('psi', 6.894757293, 'us'),
    unit('inHg', 3.386389, 'us'),
  ],
  // Megalitres are left out: "ML" and "mL" differ only by case, and a wrong guess is off by a billion.
  volume: [
    unit('L', 1, 'metric', 'litre litres liter liters'),
    unit('m³', 1000, 'metric', 'kl'),
    unit('gal', GALLON, 'us', 'gallon gallons'),
    unit('ac·ft', 1_233_481.83754752, 'us', 'acre-ft acft af'),
  ],
  flow: [
    unit('L/s', 1, 'metric', 'lps'),
    unit('L/min', 1 / 60, 'metric', 'lpm'),
    unit('L/h', 1 / 3600, 'metric'),
    unit('m³/h', 1 / 3.6, 'metric'),
    unit('m³/s', 1000, 'metric', 'cumec cumecs cms'),
    unit('ML/d', 1e6 / 86_400, 'metric', 'ML/day'),
    unit('gpm', GALLON / 60, 'us', 'gal/min'),
    unit('cfs', 28.316846592, 'us', 'ft3/s'),
  ],
  area: [unit('ha', 1, 'metric'), unit('ac', 0.40468564224, 'us', 'acres')],
  voltage: [unit('V', 1, undefined, 'volt volts vdc'), unit('mV', 0.001)],
  current: [unit('A', 1, undefined, 'amp amps'), unit('mA', 0.001)],
  power: [unit('kW', 1), unit('W', 0.001)],
  energy: [unit('kWh', 1), unit('Wh', 0.001), unit('MWh', 1000)],
  gasShare: [unit('ppm', 1), unit('ppb', 0.001)],
  concentration: [unit('mg/L', 1, undefined, 'ppm g/m3'), unit('µg/m³', 1e-6)],
  conductivity: [unit('µS/cm', 1), unit('mS/cm', 1000, undefined, 'ds/m')],
  turbidity: [unit('NTU', 1, undefined, 'fnu')],
  acidity: [unit('pH', 1), unit('', 1)],
  rainRate: [unit('mm/h', 1, 'metric', 'mm/hr mm/hour'), unit('cm/h', 10, 'metric'), unit('in/h', 25.4, 'us', 'in/hr')],
  illuminance: [unit('lx', 1, undefined, 'lux'), unit('klx', 1000, undefined, 'klux')],
  irradiance: [
    unit('W/m²', 1),
    unit('kW/m²', 1000),
    unit('MJ/m²/h', 1e6 / 3600, undefined, 'mj/m2/hr mj/m2/hour'),
    unit('MJ/m²/d', 1e6 / 86_400, undefined, 'mj/m2/day'),
    unit('ly/h', LANGLEY / 3600, undefined, 'ly/hr langley/h langleys/h langleys/hr langleys/hour'),
    unit('ly/d', LANGLEY / 86_400, undefined, 'ly/day langley/day langleys/day'),
  ],
  radiantExposure: [
    unit('J/m²', 1),
    unit('kJ/m²', 1000),
    unit('MJ/m²', 1e6),
    unit('J/cm²', 10_000),
    unit('Wh/m²', 3600),
    unit('kWh/m²', 3.6e6),
    unit('ly', LANGLEY, undefined, 'langley langleys'),
  ],
  vibration: [unit('mm/s', 1, 'metric'), unit('in/s', 25.4, 'us', 'ips')],
  signal: [unit('dBm', 1)],
  angle: [unit('°', 1, undefined, 'deg degrees'), unit('', 1)],
  temperatureDifference: [unit('°C', 1, 'metric'), unit('°F', 5 / 9, 'us')],
  degreeDays: [unit('°C·d', 1, 'metric', '°cd °cdays'), unit('°F·d', 5 / 9, 'us', '°fd °fdays')],
  duration: [unit('hours', 1)],
  none: [unit('', 1)],
} satisfies Record<string, Unit[]>;
export type Dimension = keyof typeof DIMENSIONS;

export function findUnit(dimension: Dimension, spelling: string): Unit | undefined {
  const units: Unit[] = DIMENSIONS[dimension];
  return (
    units.find(({ symbol }) => symbol === spelling) ?? units.find(({ spellings }) => spellings.includes(fold(spelling)))
  );
}

const UNITS_BY_SPELLING = new Map(
  Object.entries(DIMENSIONS)
    .flatMap(([dimension, units]) =>
      units.flatMap(({ symbol, spellings }) =>
        spellings.filter(Boolean).map((spelling) => [spelling, { symbol, dimension: dimension as Dimension }] as const),
      ),
    )
    .reverse(),
);

/** The unit that a spelling stands for where no quantity says which dimension is meant. The first one listed wins. */
export function recogniseUnit(spelling: string): { symbol: string; dimension: Dimension } | undefined {
  return UNITS_BY_SPELLING.get(fold(spelling));
}

/** Null when either unit is not one of the dimension's. */
export function convertValue(value: number, dimension: Dimension, from: string, to: string): number | null {
  const source = findUnit(dimension, from);
  const target = findUnit(dimension, to);
  if (!source || !target) return null;
  return source === target ? value : (value * source.factor + source.offset - target.offset) / target.factor;
}
