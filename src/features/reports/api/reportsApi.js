import axios from 'axios';

import { sendRequest } from '../../../api';

/** @typedef {import('../../../api/schema').components['schemas']} Schemas */

export const WEEK_REPORT_URL = '/reports/week';
export const DEPARTMENT_REPORT_URL = '/reports/department';
export const ACTIVITY_REPORT_URL = '/reports/activity';
export const getProjectReportUrl = (projectId) => `/projects/${projectId}/report`;
export const getExportPath = (reportUrl, params) => axios.getUri({ url: `${reportUrl}/xlsx`, params });

/** @returns {Promise<Schemas['ProjectReport']>} */
export const fetchProjectReport = (projectId, params) =>
  sendRequest({ url: getProjectReportUrl(projectId), params });

/** @returns {Promise<Schemas['WeekReport']>} */
export const fetchWeekReport = (params) => sendRequest({ url: WEEK_REPORT_URL, params });

/** @returns {Promise<Schemas['DepartmentReport']>} */
export const fetchDepartmentReport = (params) => sendRequest({ url: DEPARTMENT_REPORT_URL, params });

/** @returns {Promise<Schemas['ActivityReport']>} */
export const fetchActivityReport = (params) => sendRequest({ url: ACTIVITY_REPORT_URL, params });
