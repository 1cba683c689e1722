// What is peculiar to a maker's files. All else about them is found by the rules that hold for any table.
import type { Quantity } from '../measures/quantities';

interface MakersColumn {
  /** The group `depth` is in centimetres. */
  header: RegExp;
  quantity?: Quantity;
  unit?: string;
  /** Numbers that stand for no value, besides those of `MISSING_NUMBERS`. */
  missing: number[];
}

export interface Maker {
  /** Found in the text above the data, whose cells are joined by spaces. */
  mark: RegExp;
  /** The rows over which a column's name is spread, and what joins the parts. */
  names?: { rows: number; joint: string };
  /** A note above the header that gives a `column` its `unit`, or a `description` that holds one. */
  note?: RegExp;
  /** What is cut out of a header to leave its name and unit. The group `label` is added to the name. */
  clutter?: RegExp;
  columns?: MakersColumn[];
}

export const MISSING_NUMBERS = [-999, -999.9, -6999, -7999, -9999, -9999.9, -9999.99, -99_999, -999_999];

export const MAKERS: Record<string, Maker> = {
  'AQUARIUS Time-Series': {
    mark: /^# Time-series identifier: /im,
    note: /^# (?<column>Value) units: (?<unit>.+)\n# Value parameter: (?<description>.+)$/gim,
  },
  'Campbell Scientific TOA5': { mark: /^TOA5 /m },
  'Davis WeatherLink': { mark: /^Date Time Out Temp Temp/im, names: { rows: 2, joint: ' ' } },
  'KISTERS WISKI': {
    mark: /^#ts_unitsymbol /m,
    note: /^#stationparameter_name (?<description>.+)(?:\n.*){0,9}?\n#ts_unitsymbol (?<unit>.+)(?:\n.*){0,9}?\n#Timestamp (?<column>Value)/gm,
  },
  'METER ZENTRA': { mark: /Port ?\d.*\n(# )?Records: \d/i, names: { rows: 3, joint: ' / ' } },
  'Onset HOBO': { mark: /LGR S\/N/i, clutter: / ?\(LGR S\/N[^)]*?(?:LBL: (?<label>[^)]*))?\)/i },
  'Sentek IrriMAX': {
    mark: /Date Time .*\bA1\(\d+\)/i,
    columns: [
      { header: /^A\d+\((?<depth>\d+)\)$/i, quantity: 'soil_moisture', unit: '%', missing: [-1] },
      { header: /^T\d+\((?<depth>\d+)\)$/i, quantity: 'soil_temperature', unit: '°C', missing: [-1000] },
      { header: /^S\d+\((?<depth>\d+)\)$/i, unit: 'VIC', missing: [-1] },
      { header: /^V\d$/i, unit: 'V', missing: [-1] },
    ],
  },
  'Solinst Levelogger': {
    mark: /^Serial[_ ]number:?\n.*\nProject ID/im,
    note: /^(?<column>.+)\nUNIT(?:: |\n)(?<unit>.+)$/gim,
  },
  'USGS water data': {
    mark: /^agency_cd site_no/im,
    note: /^# +(?<column>\d+ +\d{5}(?: +\d{5})?) +(?<description>.+)$/gm,
  },
  'Lapwing export': { mark: /^time site device channel value unit channel_id/im },
};
