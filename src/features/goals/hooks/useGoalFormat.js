import { useTranslation } from 'react-i18next';

import { useFormat } from '../../../i18n/useFormat';
import { useDirectory } from '../../../sync';
import { parseQuarter } from '../lib/periods';

export function useGoalFormat() {
  const { t } = useTranslation('goals');
  const { formatNumber, formatDate, formatDateWith } = useFormat();
  const { departments } = useDirectory();

  function formatValue(value, unit = '') {
    const separator = unit === '' || unit === '%' ? '' : '\u00A0';
    return formatNumber(value, { maximumFractionDigits: 2 }) + separator + unit;
  }

  return {
    formatValue,
    /** "6 of 10", or "3, target 2" when the value counts down. */
    formatKeyResult({ start, target, current, unit }) {
      const values = { part: formatValue(current, unit), total: formatValue(target, unit) };
      return t(target < start ? 'valueAndTarget' : 'partOfTotal', values);
    },
    formatPeriod(period) {
      const quarter = parseQuarter(period);
      return quarter ? t(`quarters.${quarter.number}`, { year: quarter.year }) : period;
    },
    formatOwner: (departmentId) =>
      departmentId ? (departments.find(({ id }) => id === departmentId)?.name ?? t('teams')) : t('company'),
    /** Leaves out the year, for which a chart's axis has no room. */
    formatAxisDate: (date) => formatDateWith(date, { day: 'numeric', month: 'short' }),
    formatKpiDate: (kpi, date, month = 'short') =>
      kpi.source === 'manual' ? formatDate(date) : formatDateWith(date, { month }),
    /** A computed KPI's unit follows from its source, and is translated. */
    getKpiUnit(kpi) {
      const unitsBySource = { hours_logged: t('hoursUnit'), hours_billed: t('hoursUnit'), done_on_time: '%' };
      return unitsBySource[kpi.source] ?? kpi.unit;
    },
  };
}
