import { useState } from 'react';
import { View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';

import { AppText, Row } from '../../../components';
import { createStyles, typography, useTheme } from '../../../theme';

const HEIGHT = 120;
const AXIS_WIDTH = 30;
const SECTION_COUNT = 2;
const MAX_BAR_WIDTH = 24;
const BAR_SHARE_OF_SLOT = 0.66;
const MAX_LABEL_COUNT = 7;

/** Columns of hours. Each of `groups` is `{label, bars}`, and each bar is `{minutes, color}`. */
export function HoursChart({ groups, label }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);

  const slotWidth = (width - AXIS_WIDTH) / groups.length;
  const barsPerGroup = groups[0].bars.length;
  const barWidth = Math.min(MAX_BAR_WIDTH, (slotWidth * BAR_SHARE_OF_SLOT) / barsPerGroup);
  const groupGap = slotWidth - barWidth * barsPerGroup;
  const bars = groups.flatMap((group) =>
    group.bars.map(({ minutes, color }, index) => ({
      value: minutes / 60,
      frontColor: colors[color],
      spacing: index === barsPerGroup - 1 ? groupGap : 0,
    })),
  );
  const hoursPerSection = Math.ceil(Math.max(1, ...bars.map((bar) => bar.value)) / SECTION_COUNT);
  const hasAllLabels = groups.length <= MAX_LABEL_COUNT;
  const labelledGroups = hasAllLabels
    ? groups
    : [groups[0], groups[Math.floor(groups.length / 2)], groups.at(-1)];

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      <View style={styles.plot}>
        {width > 0 && (
          <BarChart
            data={bars}
            width={width - AXIS_WIDTH}
            height={HEIGHT}
            barWidth={barWidth}
            initialSpacing={groupGap / 2}
            endSpacing={0}
            barBorderTopLeftRadius={4}
            barBorderTopRightRadius={4}
            maxValue={hoursPerSection * SECTION_COUNT}
            noOfSections={SECTION_COUNT}
            rulesType="solid"
            rulesColor={colors.border}
            xAxisColor={colors.border}
            yAxisThickness={0}
            roundToDigits={0}
            yAxisLabelWidth={AXIS_WIDTH}
            allowFontScaling={false}
            yAxisTextStyle={styles.axisText}
            disableScroll
            disablePress
          />
        )}
      </View>
      <Row gap={0} justify="space-between" style={styles.labels}>
        {labelledGroups.map((group) => (
          <AppText
            key={group.label}
            variant="meta"
            align="center"
            allowFontScaling={false}
            style={hasAllLabels && styles.slotLabel}
          >
            {group.label}
          </AppText>
        ))}
      </Row>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  plot: { height: HEIGHT + 20, overflow: 'hidden' },
  axisText: { fontSize: typography.pill.fontSize, color: colors.muted },
  labels: { marginLeft: AXIS_WIDTH },
  slotLabel: { flex: 1 },
}));
