import type { ChannelKind, Quantity } from '../measures/quantities';

export interface FieldDetails {
  label?: string;
  kind?: ChannelKind;
  /** Where a name leaves the unit open, the first value must lie in this range. */
  usual?: [number, number];
  /** And it must be a whole number, or must not. */
  whole?: boolean;
}

/**
 * Names are patterns, separated by white space, for a field's name without case or separators, or for its parent's name
 * and its own together. A sensor's number, a depth and a unit may follow: `water_SOIL1`, `vwc_30cm`, `outTemp_C`.
 * With a unit of null the field must state its own.
 */
export type KnownField = [names: string, quantity: Quantity | null, unit: string | null, details?: FieldDetails];

export interface FieldSet {
  /** The set holds only in a message that has a field of one of these names. */
  beside?: string;
  /** Anyone may use these names, in any unit. They never change a channel that has the same key. */
  common?: true;
  fields: KnownField[];
}

const COUNTER = { kind: 'counter' } as const;
const LIKELY_CELSIUS: FieldDetails = { usual: [-60, 50] };

/** The first entry that fits a field describes it. Of several rain fields, the one listed first is the rain. */
export const FIELD_SETS: Record<string, FieldSet> = {
  'Ecowitt and Weather Underground consoles': {
    fields: [
      ['tempf', 'air_temperature', '°F'],
      ['tempinf indoortempf', 'indoor_temperature', '°F'],
      ['humidityin indoorhumidity', 'indoor_humidity', '%'],
      ['dewptf', 'dew_point', '°F'],
      ['soiltemp\\d*f soilectemp', 'soil_temperature', '°F'],
      ['windchillf', null, '°F', { label: 'Wind chill' }],
      ['temp\\d+f', null, '°F', { label: 'Temperature' }],
      ['tfch', null, '°F', { label: 'Probe temperature' }],
      ['tfco2 heatindexf', null, '°F'],
      ['windspeedmph', 'wind_speed', 'mph'],
      ['windgustmph', 'wind_gust', 'mph'],
      ['maxdailygust', null, 'mph', { label: "Today's highest gust" }],
      ['windspdmphavg\\d+m windgustmph\\d+m', null, 'mph'],
      ['winddir', 'wind_direction', '°'],
      ['baromrelin baromin', 'air_pressure', 'inHg'],
      ['baromabsin absbaromin', null, 'inHg', { label: 'Absolute pressure' }],
      ['soilechum', 'soil_moisture', '%'],
      // The longest-running counter loses least when uploads are missed. A bucket is truer than a piezo sensor.
      ['totalrainin', 'rain', 'in', { ...COUNTER, label: 'Rain in all' }],
      ['yearlyrainin', 'rain', 'in', { ...COUNTER, label: 'Rain this year' }],
      ['monthlyrainin', 'rain', 'in', { ...COUNTER, label: 'Rain this month' }],
      ['weeklyrainin', 'rain', 'in', { ...COUNTER, label: 'Rain this week' }],
      ['dailyrainin', 'rain', 'in', { ...COUNTER, label: 'Rain today' }],
      ['yrainpiezo', 'rain', 'in', { ...COUNTER, label: 'Piezo rain this year' }],
      ['mrainpiezo', 'rain', 'in', { ...COUNTER, label: 'Piezo rain this month' }],
      ['wrainpiezo', 'rain', 'in', { ...COUNTER, label: 'Piezo rain this week' }],
      ['drainpiezo', 'rain', 'in', { ...COUNTER, label: 'Piezo rain today' }],
      ['eventrainin', null, 'in', { label: 'Rain in this event' }],
      ['hourlyrainin', null, 'in', { label: 'Rain in the last hour' }],
      ['last24hrain(in|piezo)', null, 'in'],
      ['erainpiezo', null, 'in', { label: 'Piezo rain in this event' }],
      ['hrainpiezo', null, 'in', { label: 'Piezo rain in the last hour' }],
      ['rainratein', 'rain_rate', 'in/h'],
      ['rrainpiezo', 'rain_rate', 'in/h', { label: 'Piezo rain rate' }],
      ['srainpiezo', null, '', { kind: 'state', label: 'Raining' }],
      ['leakch', null, '', { kind: 'state', label: 'Leak' }],
      ['leafwetnessch', 'leaf_wetness', '%'],
      ['pm25ch pm25co2 aqpm25', 'pm25', 'µg/m³'],
      ['pm10co2 aqpm10', 'pm10', 'µg/m³'],
      ['wh(40|68|80|85|90)batt soilbatt soilecbatt tfbatt leafbatt ws(85|90)cap', null, 'V'],
      ['wh(24|25|26|65)batt lowbatt', null, '', { kind: 'state', label: 'Battery low' }],
    ],
  },
  'Names that mean something else outside a console': {
    beside: 'dateutc stationtype softwaretype passkey tempf tempinf indoortempf soilbatt\\d+',
    fields: [
      ['humidity\\d+', null, '%', { label: 'Humidity' }],
      ['humidity', 'humidity', '%'],
      ['soilmoisture', 'soil_moisture_index', '%'],
      ['soilec', 'soil_conductivity', 'µS/cm'],
      ['leafwetness', 'leaf_wetness', '%'],
      ['solarradiation', 'solar_radiation', 'W/m²'],
      ['rainin', null, 'in', { label: 'Rain in the last hour' }],
      ['vpd', 'vpd', 'inHg'],
      ['uv', 'uv_index', ''],
      ['batt\\d+', null, '', { kind: 'state', label: 'Battery low' }],
    ],
  },
  WeeWX: {
    beside: 'usunits outtemp[cf]? outhumidity',
    fields: [
      ['outtemp', 'air_temperature', null],
      ['outhumidity', 'humidity', '%'],
      ['intemp', 'indoor_temperature', null],
      ['inhumidity', 'indoor_humidity', '%'],
      ['barometer', 'air_pressure', null],
      ['pressure', null, null, { label: 'Absolute pressure' }],
      ['radiation', 'solar_radiation', 'W/m²'],
      ['uv', 'uv_index', ''],
      ['soilmoist', 'soil_tension', 'kPa'],
      ['yearrain', 'rain', null, { ...COUNTER, label: 'Rain this year' }],
      ['monthrain', 'rain', null, { ...COUNTER, label: 'Rain this month' }],
      ['dayrain', 'rain', null, { ...COUNTER, label: 'Rain today' }],
      ['windspeed\\d+ rain\\d+ watertemp', null, null],
      ['rain', 'rain', null],
      // Without a suffix these are in the station's own units, which the common names below would get wrong.
      ['dewpoint', 'dew_point', null],
      ['windspeed', 'wind_speed', null],
      ['windgust', 'wind_gust', null],
      ['rainrate', 'rain_rate', null],
      ['soiltemp', 'soil_temperature', null],
      ['leaftemp', 'leaf_temperature', null],
    ],
  },
  rtl_433: {
    beside: 'model mic batteryok temperature[cf] windavg.*',
    fields: [
      ['rain', 'rain', null, COUNTER],
      ['windavg', 'wind_speed', null],
      ['windmax', 'wind_gust', null],
      // The sensor that Ecowitt sells as WH51.
      ['moisture', 'soil_moisture_index', '%'],
      ['batteryok', null, '', { label: 'Battery OK' }],
    ],
  },
  Dragino: {
    fields: [
      ['watersoil', 'soil_moisture', '%'],
      ['tempsoil', 'soil_temperature', '°C'],
      ['conductsoil', 'soil_conductivity', 'µS/cm'],
      ['ph1soil', 'ph', 'pH', { label: 'Soil pH' }],
      ['leafmoisture', 'leaf_wetness', '%'],
      ['(ext)?tempcsht', 'air_temperature', '°C'],
      ['(ext)?humsht', 'humidity', '%'],
      ['tempc?ds(18b20)? temp(red|white|black|channel)', null, '°C'],
      ['waterdeep', 'water_level', null],
      ['lidardistance', 'distance', 'cm'],
      ['waterflowvalue', 'water_volume', 'L'],
      ['batv', 'battery_voltage', 'V'],
      ['door(open)?(status)?', null, '', { kind: 'state', label: 'Door open' }],
      ['waterleakstatus', null, '', { kind: 'state', label: 'Leak' }],
    ],
  },
  SenseCAP: {
    fields: [
      ['measurement4097', 'air_temperature', '°C'],
      ['measurement4098', 'humidity', '%'],
      ['measurement4099', 'illuminance', 'lx'],
      ['measurement4100', 'co2', 'ppm'],
      ['measurement4101', 'air_pressure', 'Pa'],
      ['measurement(4102|4112)', 'soil_temperature', '°C'],
      ['measurement(4103|4110)', 'soil_moisture', '%'],
      ['measurement4104 winddirectionsensor', 'wind_direction', '°'],
      ['measurement4105', 'wind_speed', 'm/s'],
      ['measurement4106', 'ph', 'pH'],
      ['measurement(4108|4111)', 'soil_conductivity', 'mS/cm'],
      ['measurement4109', 'dissolved_oxygen', 'mg/L'],
      ['measurement4113', 'rain_rate', 'mm/h'],
      ['measurement4190', 'uv_index', ''],
      ['measurement4191 peakwindgust', 'wind_gust', 'm/s'],
      ['measurement4213 rainaccumulation', 'rain', 'mm', COUNTER],
    ],
  },
  "SenseCAP's weather station": { beside: 'winddirectionsensor', fields: [['raingauge', 'rain_rate', 'mm/h']] },
  "Milesight's and Dragino's weather stations": {
    beside: 'rainfalltotal rainfallcounter windspeedlevel',
    fields: [
      ['rainfalltotal', 'rain', 'mm', COUNTER],
      ['windspeed', 'wind_speed', 'm/s'],
      ['windspeedmax', 'wind_gust', 'm/s'],
    ],
  },
  Decentlab: {
    fields: [
      ['volumetricwatercontent moistureatlevel', 'soil_moisture', null],
      ['soiltemperatureatdepth', 'soil_temperature', null],
      ['waterpotential', 'soil_tension', null, { label: 'Water potential' }],
      ['maximumwindspeed', 'wind_gust', null],
      ['cumulativeprecipitation', 'rain', null, COUNTER],
      ['precipitation', 'rain', null],
      ['totalsolarradiation incomingradiation', 'solar_radiation', null],
      ['oxygenconcentration', 'dissolved_oxygen', null],
      ['turbidityinntu', 'turbidity', null],
      ['distancemedian', 'distance', null],
      ['pm25massconcentration', 'pm25', null],
      ['pm10massconcentration', 'pm10', null],
      ['vaporpressuredeficit', 'vpd', null],
    ],
  },
  Tektelic: {
    fields: [
      ['watermark\\dtension', 'soil_tension', 'kPa', { usual: [0, 250] }],
      ['input\\dvoltagetotemp', 'soil_temperature', '°C'],
      ['(input|watermark)\\dfrequency', null, ''],
      ['batterystatuslevel', 'battery_voltage', 'V'],
    ],
  },
  'Indoors, and inside the case': {
    common: true,
    fields: [
      [
        '(indoor|inside|room)(air)?temp(erature)? temp(erature)?(in|indoor|inside)',
        'indoor_temperature',
        '°C',
        LIKELY_CELSIUS,
      ],
      ['(indoor|inside|room)humidity', 'indoor_humidity', '%'],
      [
        '(mcu|cpu|chip|esp32|board|pcb|case|box|enclosure|panel|internal|device|system|modem|radio|battery)temp(erature)?',
        null,
        '°C',
        { label: 'Case temperature' },
      ],
      ['(case|box|enclosure|internal)humidity', null, '%', { label: 'Case humidity' }],
    ],
  },
  // Early decoders of Milesight's EM500-SMTC call the soil's moisture its humidity.
  "Humidity that may not be the air's": {
    beside: 'ec conductivity',
    common: true,
    fields: [['humidity', null, '%']],
  },
  'Air sensors with plain names': {
    beside: '(air|relative)?humidity',
    common: true,
    fields: [['pressure', 'air_pressure', 'hPa', { usual: [500, 1100] }]],
  },
  'Soil probes with plain names': {
    beside: '(soil)?moisture(atlevel)?\\d* vwc volumetricwatercontent',
    common: true,
    fields: [
      ['moisture', 'soil_moisture', '%', { usual: [1, 100] }],
      ['ec (electrical)?conductivity', 'soil_conductivity', 'µS/cm', { whole: true }],
      ['temperatureatlevel', 'soil_temperature', null],
    ],
  },
  'Common names': {
    common: true,
    fields: [
      ['(air|ambient|outdoor|outside)temp(erature)?', 'air_temperature', '°C', LIKELY_CELSIUS],
      ['soiltemp(erature)?', 'soil_temperature', '°C', LIKELY_CELSIUS],
      ['leaftemp(erature)?', 'leaf_temperature', '°C', LIKELY_CELSIUS],
      ['watertemp(erature)?', 'water_temperature', '°C', LIKELY_CELSIUS],
      ['dewpoint', 'dew_point', '°C', LIKELY_CELSIUS],
      ['temp(erature)?', null, '°C', LIKELY_CELSIUS],
      ['(air|relative|outdoor|outside)?humidity rh', 'humidity', '%', { usual: [0, 100] }],
      ['soil(moisture|humidity|vwc) vwc', 'soil_moisture', '%', { usual: [1, 100] }],
      ['soil(ec|conductivity)', 'soil_conductivity', null],
      ['soiltension', 'soil_tension', 'kPa'],
      ['leafwetness', 'leaf_wetness', '%', { usual: [0, 100] }],
      ['windspeed', 'wind_speed', 'm/s'],
      ['windgust gust(speed)?', 'wind_gust', 'm/s'],
      ['winddirection(angle)?', 'wind_direction', '°'],
      ['rainrate', 'rain_rate', 'mm/h'],
      ['(air|barometric|atmospheric|bm[ep]\\d+)pressure', 'air_pressure', 'hPa', { usual: [500, 1100] }],
      ['(air|barometric|atmospheric)pressure', 'air_pressure', 'Pa', { usual: [50_000, 110_000] }],
      ['solarradiation', 'solar_radiation', 'W/m²'],
      ['illuminance illumination luminosity lightintensity lux', 'illuminance', 'lx'],
      ['light', 'illuminance', null],
      ['uvi uvindex', 'uv_index', ''],
      ['co2(concentration)? carbondioxide', 'co2', 'ppm'],
      ['pm25', 'pm25', 'µg/m³'],
      ['pm10', 'pm10', 'µg/m³'],
      ['sr04distance', 'distance', 'cm'],
      ['distance', 'distance', 'mm', { whole: true }],
      ['water(level|depth)', 'water_level', null],
      ['(water)?pressure', 'pressure', null],
      ['ec (electrical)?conductivity', 'conductivity', null],
      ['dissolvedoxygen', 'dissolved_oxygen', null],
      ['turbidity', 'turbidity', 'NTU'],
      ['ph', 'ph', 'pH', { usual: [0, 14] }],
      ['flow(rate)?', 'flow', null],
      ['energytotal', 'energy', 'kWh'],
      ['energypower', 'power', 'W'],
      ['energycurrent', 'current', 'A'],
      ['energy', 'energy', null],
      ['power', 'power', null],
      ['current', 'current', null],
      ['batt?(ery)?volt(age|s)? vbatt?', 'battery_voltage', 'V', { usual: [0, 60] }],
      ['batt?(ery)?(voltage)? vbatt? vdd', 'battery_voltage', 'mV', { usual: [900, 15_000] }],
      ['batt?(ery)?', 'battery_voltage', 'V', { usual: [0, 15], whole: false }],
      ['batt?(ery)?', 'battery_level', '%', { usual: [5, 100] }],
      ['battery(level|percent|percentage)', 'battery_level', '%', { usual: [5, 100] }],
    ],
  },
};

/** Units that end a name after an underscore, as rtl_433, WeeWX and Dragino write them. */
export const UNIT_SUFFIXES: Record<string, string> = {
  c: '°C',
  f: '°F',
  mm: 'mm',
  cm: 'cm',
  m: 'm',
  meter: 'm',
  in: 'in',
  ft: 'ft',
  foot: 'ft',
  m_s: 'm/s',
  mps: 'm/s',
  km_h: 'km/h',
  kph: 'km/h',
  kmh: 'km/h',
  mi_h: 'mph',
  mph: 'mph',
  knot: 'kn',
  mm_h: 'mm/h',
  in_h: 'in/h',
  mm_per_hour: 'mm/h',
  cm_per_hour: 'cm/h',
  inch_per_hour: 'in/h',
  pa: 'Pa',
  hpa: 'hPa',
  mbar: 'hPa',
  kpa: 'kPa',
  centibar: 'kPa',
  mpa: 'MPa',
  bar: 'bar',
  psi: 'psi',
  inhg: 'inHg',
  deg: '°',
  lux: 'lx',
  klx: 'klx',
  wpm2: 'W/m²',
  ppm: 'ppm',
  ug_m3: 'µg/m³',
  pct: '%',
  percent: '%',
  v: 'V',
  volt: 'V',
  mv: 'mV',
  a: 'A',
  ma: 'mA',
  w: 'W',
  kw: 'kW',
  wh: 'Wh',
  kwh: 'kWh',
};

/** The Things Stack's `normalized_payload`, whose units are fixed. */
export const NORMALIZED_FIELDS: Record<string, [quantity: Quantity, unit: string, kind?: ChannelKind]> = {
  'air.temperature': ['air_temperature', '°C'],
  'air.relativeHumidity': ['humidity', '%'],
  'air.pressure': ['air_pressure', 'hPa'],
  'air.co2': ['co2', 'ppm'],
  'air.lightIntensity': ['illuminance', 'lx'],
  'soil.moisture': ['soil_moisture', '%'],
  'soil.temperature': ['soil_temperature', '°C'],
  'soil.ec': ['soil_conductivity', 'mS/cm'],
  'soil.pH': ['ph', 'pH'],
  'wind.speed': ['wind_speed', 'm/s'],
  'wind.direction': ['wind_direction', '°'],
  'rain.intensity': ['rain_rate', 'mm/h'],
  'rain.cumulative': ['rain', 'mm', 'counter'],
  'water.temperature.current': ['water_temperature', '°C'],
  'metering.water.total': ['water_volume', 'L'],
  battery: ['battery_voltage', 'V'],
};
