import { getReport, listReports } from '@/domain/reports/calls';

export const REPORT = { title: 'Report', list: listReports, get: getReport };
