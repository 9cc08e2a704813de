import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { AppText, Card, Pill, ProgressBar, Row, Touchable } from '../../../components';
import { isOverPlan } from '../../../domain/dayPlan';
import { useFormat } from '../../../i18n/useFormat';
import { MIN_TOUCH_SIZE, radii, useTheme } from '../../../theme';
import { useLoggedMinutes } from '../hooks/useLoggedMinutes';
import { selectPlannedMinutes, selectTodayEntries } from '../lib/selectors';
import { LoggedTimeSheet } from './LoggedTimeSheet';

function Figure({ label, minutes, color, onPress }) {
  const { formatDuration } = useFormat();
  const { colors } = useTheme();
  const Container = onPress ? Touchable : View;
  return (
    <Container accessible onPress={onPress} style={styles.figure}>
      <Row gap={0}>
        <AppText variant="meta" color={onPress && 'brandText'}>
          {label}
        </AppText>
        {onPress && <ChevronRight size={14} color={colors.brandText} />}
      </Row>
      <AppText variant="header" color={color} isTabular style={{ fontSize: 16 }}>
        {formatDuration(minutes)}
      </AppText>
    </Container>
  );
}

function LoggedFigure({ minutes }) {
  const { t } = useTranslation('myDay');
  const hasEntries = useSelector((state) => selectTodayEntries(state).length > 0);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Figure
        label={t('plan.logged')}
        minutes={minutes}
        onPress={hasEntries ? () => setIsOpen(true) : undefined}
      />
      {isOpen && <LoggedTimeSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}

export function PlanVsFactCard() {
  const { t } = useTranslation('myDay');
  const plannedMinutes = useSelector(selectPlannedMinutes);
  const loggedMinutes = useLoggedMinutes();
  const hasPlan = plannedMinutes > 0;
  const isOver = isOverPlan(plannedMinutes, loggedMinutes);
  const remainingMinutes = plannedMinutes - loggedMinutes;

  if (!hasPlan && loggedMinutes === 0) {
    return null;
  }
  return (
    <Card style={{ gap: 10, borderRadius: radii.largeCard }}>
      <Row justify="space-between" wrap>
        <AppText role="heading" variant="cardTitle">
          {t('plan.title')}
        </AppText>
        {hasPlan && (
          <Pill tone={isOver ? 'red' : 'green'} label={isOver ? t('plan.over') : t('plan.within')} />
        )}
      </Row>
      <ProgressBar
        label={t('plan.title')}
        progress={hasPlan ? loggedMinutes / plannedMinutes : 1}
        color={isOver ? 'badge' : 'brand'}
      />
      <Row justify="space-between" wrap>
        {hasPlan && <Figure label={t('plan.planned')} minutes={plannedMinutes} />}
        <LoggedFigure minutes={loggedMinutes} />
        {hasPlan && (
          <Figure
            label={remainingMinutes < 0 ? t('plan.extra') : t('plan.left')}
            minutes={Math.abs(remainingMinutes)}
            color={isOver ? 'danger' : undefined}
          />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  figure: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', marginVertical: -3 },
});
