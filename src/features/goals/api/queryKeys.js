export const goalKeys = {
  all: ['goals'],
  dashboard: (departmentId, period) => ['goals', 'dashboard', departmentId, period],
  periods: ['goals', 'periods'],
  objective: (objectiveId) => ['goals', 'objective', objectiveId],
  checkIns: (keyResultId) => ['goals', 'checkIns', keyResultId],
  kpi: (kpiId) => ['goals', 'kpi', kpiId],
};
