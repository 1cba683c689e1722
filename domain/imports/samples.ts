import { csvFile } from '../csv';
import type { Kind } from './fields';

/** A file to fill in, with the columns that matter most. */
export const SAMPLE_FILES: Record<Kind, string> = {
  sites: csvFile(
    ['Name', 'External id', 'Latitude', 'Longitude', 'Use', 'Project', 'Location', 'Notes'],
    [
      ['Home Orchard', 'HO', -34.1812, 142.1634, 'Agriculture', 'Orchards', 'Mildura', 'Second gate on the left'],
      ['Weir gauge', 'WG', -34.1701, 142.1587, 'Environmental', 'Water supply', 'Mildura', ''],
    ],
  ),
  devices: csvFile(
    ['Name', 'External id', 'Latitude', 'Longitude', 'Site', 'Template', 'Groups', 'Tags', 'Interval'],
    [
      [
        'Block 4 probe',
        'SP-0041',
        -34.1805,
        142.1621,
        'Home Orchard',
        'Soil probe',
        'Almonds; North crew',
        'drip',
        '15 min',
      ],
      ['Orchard weather', 'WS-0007', -34.1819, 142.1648, 'Home Orchard', 'Weather station', 'Frost watch', '', ''],
      ['Ridge tank', 'TK-0112', -34.2433, 142.0902, 'Back Country', 'Tank', 'Stock water', 'solar', '1 h'],
    ],
  ),
  lines: csvFile(
    ['Name', 'Site', 'Kind', 'WKT'],
    [['Bore main', 'Home Orchard', 'Pipe', 'LINESTRING (142.16 -34.179, 142.164 -34.183)']],
  ),
  areas: csvFile(
    ['Name', 'Site', 'Crop', 'Latitude', 'Longitude', 'Radius (m)', 'WKT'],
    [
      ['Pivot 1', 'Home Orchard', 'Lucerne', -34.1812, 142.1672, 220, ''],
      [
        'Block 4',
        'Home Orchard',
        'Almonds',
        '',
        '',
        '',
        'POLYGON ((142.16 -34.179, 142.164 -34.179, 142.164 -34.183, 142.16 -34.183, 142.16 -34.179))',
      ],
    ],
  ),
};
