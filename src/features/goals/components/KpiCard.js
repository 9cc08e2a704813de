import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText, Card, Column, Pill, Row } from '../../../components';
import { useGoalFormat } from '../hooks/useGoalFormat';
import { Sparkline } from './charts';

export const getKpiColor = (kpi) => (kpi.attainment >= 1 ? 'success' : 'brand');

/** Only a KPI that is on target shows 100% or more. */
export function AttainmentPill({ attainment }) {
  if (attainment === null) {
    return null;
  }
  const isOnTarget = attainment >= 1;
  const percent = Math.min(Math.round(attainment * 100), isOnTarget ? Infinity : 99);
  return <Pill tone={isOnTarget ? 'green' : 'amber'} label={`${percent}%`} style={styles.pill} />;
}

/** "14 of 20", or "9 limit 10" when lower is better. */
export function KpiFigure({ kpi, variant }) {
  const { t } = useTranslation('goals');
  const { formatValue, getKpiUnit } = useGoalFormat();
  const unit = getKpiUnit(kpi);
  return (
    <Row wrap gap={5} style={styles.figure}>
      <AppText variant={variant} isTabular>
        {kpi.current === null ? '—' : formatValue(kpi.current, unit === '%' ? unit : '')}
      </AppText>
      <AppText variant="meta">
        {t(kpi.isLowerBetter ? 'kpi.atMost' : 'kpi.ofTarget', { target: formatValue(kpi.target, unit) })}
      </AppText>
    </Row>
  );
}

export function KpiCard({ kpi }) {
  const { t } = useTranslation('goals');
  const navigation = useNavigation();
  return (
    <Card onPress={() => navigation.navigate('Kpi', { kpiId: kpi.id })} style={styles.card}>
      <Row wrap gap={6} style={styles.header}>
        <AppText numberOfLines={3} maxFontSizeMultiplier={1.5} style={styles.name}>
          {kpi.name}
        </AppText>
        <AttainmentPill attainment={kpi.attainment} />
      </Row>
      <Column>
        <KpiFigure kpi={kpi} variant="display" />
        {kpi.history.length > 0 ? (
          <Sparkline values={kpi.history.map((point) => point.value)} color={getKpiColor(kpi)} />
        ) : (
          <AppText variant="meta" style={styles.noValues}>
            {t('kpi.noValues')}
          </AppText>
        )}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexBasis: '40%', justifyContent: 'space-between', gap: 2, paddingBottom: 8 },
  header: { alignItems: 'flex-start' },
  name: { flexGrow: 1, flexBasis: 76, marginTop: 2, fontSize: 13, lineHeight: 18, fontWeight: '500' },
  pill: { flexShrink: 0 },
  figure: { alignItems: 'baseline', rowGap: 0 },
  noValues: { minHeight: 48, paddingTop: 16 },
});
