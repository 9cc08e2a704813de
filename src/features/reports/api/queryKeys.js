export const reportKeys = {
  all: ['reports'],
  projects: ['reports', 'project'],
  project: (projectId, params) => ['reports', 'project', projectId, params],
  week: (params) => ['reports', 'week', params],
  department: (params) => ['reports', 'department', params],
  activity: (params) => ['reports', 'activity', params],
};
