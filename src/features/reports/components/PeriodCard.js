import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, Card, Column, IconTile, Row } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { useTheme } from '../../../theme';
import { PeriodSheet } from './PeriodSheet';

/** Shows `period`. With `onChange`, pressing it opens a sheet that edits it. */
export function PeriodCard({ period, onChange }) {
  const { t } = useTranslation('reports');
  const { colors } = useTheme();
  const { formatDateRange } = useFormat();
  const [isEditing, setIsEditing] = useState(false);

  return (
    <>
      <Card onPress={onChange && (() => setIsEditing(true))}>
        <Row gap={12}>
          <IconTile icon={CalendarDays} tone="sky" size={40} />
          <Column fill>
            <AppText variant="meta">{t('period.title')}</AppText>
            <AppText variant="cardTitle">{formatDateRange(period.periodFrom, period.periodTo)}</AppText>
          </Column>
          {onChange && <ChevronRight size={18} color={colors.control} />}
        </Row>
      </Card>
      {isEditing && <PeriodSheet period={period} onSubmit={onChange} onClose={() => setIsEditing(false)} />}
    </>
  );
}
