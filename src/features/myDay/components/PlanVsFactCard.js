import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { AppText, Card, Column, Pill, ProgressBar, Row, Touchable } from '../../../components';
import { isOverPlan } from '../../../domain/dayPlan';
import { useFormat } from '../../../i18n/useFormat';
import { MIN_TOUCH_SIZE, radii, useTheme } from '../../../theme';
import { useLoggedMinutes } from '../hooks/useLoggedMinutes';
import { selectPlannedMinutes, selectTodayEntries } from '../lib/selectors';
import { LoggedTimeSheet } from './LoggedTimeSheet';

function Figure({ label, minutes, color }) {
  const { formatDuration } = useFormat();
  return (
    <Column accessible>
      <AppText variant="meta">{label}</AppText>
      <AppText variant="header" color={color} isTabular style={{ fontSize: 16 }}>
        {formatDuration(minutes)}
      </AppText>
    </Column>
  );
}

function LoggedFigure({ minutes }) {
  const { t } = useTranslation('myDay');
  const { colors } = useTheme();
  const hasEntries = useSelector((state) => selectTodayEntries(state).length > 0);
  const [isOpen, setIsOpen] = useState(false);
  const figure = <Figure label={t('plan.logged')} minutes={minutes} />;

  if (!hasEntries) {
    return figure;
  }
  return (
    <>
      <Touchable
        accessibilityHint={t('entries.title')}
        onPress={() => setIsOpen(true)}
        style={{ minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', marginVertical: -4 }}
      >
        {figure}
        <ChevronRight size={18} color={colors.brandText} />
      </Touchable>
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
