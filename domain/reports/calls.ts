import { defineCall } from '../call';
import { pageOf, pageQuery } from '../fields';
import { patchOf } from '../patches';
import { exportSchema, newExportSchema, newReportSchema, reportFields, reportRunSchema, reportSchema } from './schemas';

export const createExport = defineCall({
  method: 'POST',
  path: '/exports',
  summary: 'Write raw readings to files of at most 1,000,000 rows, which are kept for a day',
  access: 'viewer',
  body: newExportSchema,
  response: exportSchema,
});

export const getExport = defineCall({
  method: 'GET',
  path: '/exports/:id',
  summary: 'Read the progress and the files of your export',
  access: 'viewer',
  response: exportSchema,
});

export const getDownload = defineCall({
  method: 'GET',
  path: '/downloads/:id',
  summary: 'Download a file of an export or a report, if you may still see every site in it',
  access: 'viewer',
  response: 'file',
});

export const createReport = defineCall({
  method: 'POST',
  path: '/reports',
  summary: 'Create a report',
  access: 'operator',
  body: newReportSchema,
  response: reportSchema,
  topics: ['reports'],
});

export const listReports = defineCall({
  method: 'GET',
  path: '/reports',
  summary: 'List the reports that you may see, newest first',
  access: 'viewer',
  query: pageQuery,
  response: pageOf(reportSchema),
  topics: ['reports'],
});

export const getReport = defineCall({
  method: 'GET',
  path: '/reports/:id',
  summary: 'Read a report',
  access: 'viewer',
  response: reportSchema,
  topics: ['reports'],
});

export const updateReport = defineCall({
  method: 'PATCH',
  path: '/reports/:id',
  summary: 'Change a report',
  access: 'operator',
  body: patchOf(reportFields),
  response: reportSchema,
  topics: ['reports'],
});

export const deleteReport = defineCall({
  method: 'DELETE',
  path: '/reports/:id',
  summary: 'Delete a report',
  access: 'operator',
  topics: ['reports'],
});

export const runReport = defineCall({
  method: 'POST',
  path: '/reports/:id/run',
  summary: 'Build and send a report now, leaving its schedule as it is',
  access: 'operator',
  response: reportRunSchema,
  topics: ['reports'],
});

export const listReportRuns = defineCall({
  method: 'GET',
  path: '/reports/:id/runs',
  summary: 'List the runs of a report, newest first, with the files that you may download',
  access: 'viewer',
  query: pageQuery,
  response: pageOf(reportRunSchema),
  topics: ['reports'],
});
