import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PieChart } from 'react-native-gifted-charts';

import { Card, Column, Row } from '../../../components';
import { formatHoursAndMinutes } from '../../../i18n/useFormat';
import { useTheme } from '../../../theme';
import { LegendItem } from './LegendItem';

const RADIUS = 52;
const INNER_RADIUS = 33;

/** A ring with a legend of every one of `items` (`{id, label, minutes}`, largest first). */
export function ShareChart({ items }) {
  const { t } = useTranslation('reports');
  const { colors, chartColors } = useTheme();
  const slices = items.map((item, index) => ({ ...item, color: chartColors[index] ?? colors.control }));

  return (
    <Card>
      <Row gap={16}>
        <View accessible role="img" aria-label={t('shareChart')}>
          <PieChart
            donut
            data={slices.map(({ minutes, color }) => ({ value: minutes, color }))}
            radius={RADIUS}
            innerRadius={INNER_RADIUS}
            innerCircleColor={colors.surface}
          />
        </View>
        <Column fill gap={8}>
          {slices.map(({ id, label, minutes, color }) => (
            <LegendItem key={id} color={color} label={label} value={formatHoursAndMinutes(minutes)} />
          ))}
        </Column>
      </Row>
    </Card>
  );
}
