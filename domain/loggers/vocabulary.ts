// What loggers and spreadsheets call their columns. Patterns match a name without its unit, case, accents or separators.
import type { ChannelKind, Quantity } from '../measures/quantities';
import { anyName, foldName } from '../messages/names';
import { foldText } from '../search';

export function folded(name: string): string {
  return foldName(foldText(name));
}

export const MENTIONS_TIME =
  /date|time|zeit|datum|fecha|hora|heure|tijd|epoch|^(ts|dt|yy(yy)?(mmdd)?|year|(created|measured|recorded|observed)at)$/;

export const MENTIONS_RAIN = /rain|precip|prcp|ppt|niederschlag|regen|lluvia|pluie/i;

export const TIME_PARTS = {
  year: anyName('year yr yy yyyy jahr ano annee anno'),
  month: anyName('month mon mo mm monat mes mois mese'),
  day: anyName('day dy dd tag dia jour giorno'),
  dayOfYear: anyName('doy dayofyear jday julianday day jul'),
  clock: anyName(
    '(utc|lst|local)?(time|hour|hr|hh|hhmm|hrmn|hourminute)(utc|lst|[a-z]st)? stunde uhrzeit hora(utc)? heure ora',
  ),
  minute: anyName('minutes? min mi mn mm'),
  second: anyName('seconds? sec ss'),
  millisecond: anyName('ms msec milliseconds?'),
  zone: anyName('tz(cd)? timezone (utc|gmt)offset(h|hours)?'),
};

/** The closest word for one device is first. */
export const STATION_NAMES = [
  'device(name|id)? deveui',
  'station(name|id|no|number|code)? stationsid statname stn stid estacion estacao wbanno',
  '(logger|node|receiver|probe|well|bore)(name|id|no|sn)? serial(no|number)? sensor(name|id)?',
  '(site|location|plot)(name|id|no|number|code)?',
].map(anyName);

/** The columns of a long table, which has a row for each reading. */
export const LONG_TABLE = {
  variable: [
    '(channel|variable|parameter|param|metric|characteristic|field|element|datatype)(name|key|code)?',
    'measurement(type|name)? measure quantity description entityid series tag(name)? key',
    'sensor(name|type|id)? type name',
  ].map(anyName),
  value: anyName(
    '(data|result|resultmeasure|measured|sensor)?value val data reading result state (mess)?wert valor valeur',
  ),
  unit: anyName('units? uom unitofmeasure(ment)? einheit unidad unite'),
  channelId: anyName('channelid'),
};

/** Columns of numbers that are no measurements, and what each holds. */
export const NOT_MEASURED: [string, RegExp][] = [
  [
    'Row numbers',
    anyName(
      '(record|rec|row|line|scan|sample|entry)(no|nbr|num|number|id)? rn position no nr num number index unnamed0',
    ),
  ],
  [
    'Flags',
    anyName(
      '.*flags? .*(qc|qa|qualifiers?|attributes) q[cnf]\\d* (data)?qual(ity)?(code)? grade(code)? approval(level)?',
    ),
  ],
  ['A position', anyName('(gps)?(lat|latit|latitude|lon|long|lng|lontit|longit|longitude)(gps|dd)? easting northing')],
  [
    'Times',
    anyName(
      '(utc|lst|local|unix)?(date|time|datetime|timestamp)(utc|start|end)? year month day doy julianday epoch seconds 100ms elapsed(time)?',
    ),
  ],
];

/** How a logger worked a value out, in a row of its own or at the end of a name. */
export const STATISTIC = anyName(
  'smp sample avg average mean tot total sum min max tmn tmx std wvc smm med hst etsz rso',
);

/** Names that loggers use and messages do not. Of several rain columns, the one listed first is the rain. */
export const MEASURED: [names: string, quantity: Quantity, kind?: ChannelKind][] = [
  [
    'airt[cf]? tair ta tempair tempout outtemp temperaturau(ss)?en au(ss)?entemperatur lufttemperatur',
    'air_temperature',
  ],
  ['intemp temperaturinnen innentemperatur', 'indoor_temperature'],
  ['watert wtemp wtmp twater temperaturewater wassertemperatur', 'water_temperature'],
  ['soilt\\d* tsoil\\d* bodentemperatur', 'soil_temperature'],
  ['outhum relhum(idity)? luftfeuchtigkeit(au(ss)?en)? luftfeuchte', 'humidity'],
  ['inhum luftfeuchtigkeitinnen', 'indoor_humidity'],
  ['dewpt? tdew taupunkt', 'dew_point'],
  ['(soil)?watercontent swc\\d* bodenfeuchte', 'soil_moisture'],
  ['matricpotential', 'soil_tension'],
  ['rain(fall)?(mm|in)? precip(itation)? prcp ppt niederschlag regen lluvia pluie', 'rain'],
  ['yearlyrain regenjahre?', 'rain', 'counter'],
  ['dailyrain regentag', 'rain', 'counter'],
  ['wind ws(ms)? wspd windspd windgeschwindigkeit', 'wind_speed'],
  ['boe gst hispeed windspeedgust(max)?', 'wind_gust'],
  ['winddir wdir wd windrichtung', 'wind_direction'],
  ['bar baro barompres bp(mbar|mmhg|kpa)? (rel)?luftdruck relpressure', 'air_pressure'],
  ['solarrad slrw solarfluxdensity sonneneinstrahlung globalstrahlung', 'solar_radiation'],
  ['(water|river|stream)?(level|lvl|stage)([cm]?m|ft)? (gau?ge|river)height waterhead', 'water_level'],
  ['(waterlevel)?niveaud.?eau wasserstand pegel', 'water_level'],
  ['discharge streamflow q (discharge)?debit abfluss', 'flow'],
  ['conduct spcond specificconductance', 'conductivity'],
  ['batt(ery)?(v|volt|voltage)?(min)?', 'battery_voltage'],
];

/** Units as they are written out in words. */
export const UNIT_PHRASES: [RegExp, string][] = [
  [/^(deg(rees?)?[ ._]*|[*o])c(elsius)?$/i, '°C'],
  [/^(deg(rees?)?[ ._]*|\*)f(ahrenheit)?$/i, '°F'],
  [/^cubic feet per second/i, 'cfs'],
  [/^cubic met(er|re)s per second/i, 'm³/s'],
  [/^miles per hour/i, 'mph'],
  [/^millimet(er|re)s$/i, 'mm'],
  [/^milligrams per lit(er|re)/i, 'mg/L'],
  [/^microsiemens per centimet(er|re)/i, 'µS/cm'],
  [/nephelometric/i, 'NTU'],
  [/^standard units$/i, 'pH'],
];
