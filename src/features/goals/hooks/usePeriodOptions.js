import { useToday } from '../../../store';
import { listPeriods } from '../lib/periods';
import { useObjectivePeriods } from './goalQueries';
import { useGoalFormat } from './useGoalFormat';

export function usePeriodOptions(selectedPeriod) {
  const { formatPeriod } = useGoalFormat();
  const storedPeriods = useObjectivePeriods().data?.periods ?? [];
  return listPeriods(useToday(), [...storedPeriods, selectedPeriod]).map((period) => ({
    value: period,
    label: formatPeriod(period),
  }));
}
