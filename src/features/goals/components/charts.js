import { useId, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LineChart } from 'react-native-gifted-charts';
import { LinearGradient, Stop } from 'react-native-svg';

import { AppText, Row } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { useTheme } from '../../../theme';
import { calculateTicks } from '../lib/chartTicks';

const SPARKLINE_HEIGHT = 36;
const CHART_HEIGHT = 150;
const AXIS_LABEL_WIDTH = 40;
const EDGE_SPACING = 8;
const MAX_LABELLED_POINT_COUNT = 6;
const MAX_MARKED_POINT_COUNT = 24;
const COMPACT_LABEL_THRESHOLD = 10_000;

/** Fills the width of its parent. `baseline` is the value at the bottom edge, and `ceiling` at the top. */
function AreaChart({
  values,
  baseline,
  ceiling,
  color,
  height,
  axisWidth = 0,
  edgeSpacing = 0,
  ...chartProps
}) {
  const fill = useTheme().colors[color];
  const [width, setWidth] = useState(0);
  // The library's own gradient has one id for all charts.
  const gradientId = useId().replace(/\W/g, '');
  const plotWidth = width - axisWidth;

  return (
    <View
      style={[styles.chart, { height: height + 12 }]}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      {width > 0 && (
        <LineChart
          areaChart
          disableScroll
          data={values.map((value) => ({ value: value - baseline }))}
          maxValue={ceiling - baseline}
          width={plotWidth}
          height={height}
          spacing={(plotWidth - 2 * edgeSpacing) / Math.max(values.length - 1, 1)}
          initialSpacing={values.length === 1 ? plotWidth / 2 : edgeSpacing}
          endSpacing={0}
          yAxisLabelWidth={axisWidth}
          yAxisThickness={0}
          xAxisThickness={0}
          xAxisLabelsHeight={0}
          color={fill}
          dataPointsColor={fill}
          areaGradientId={gradientId}
          areaGradientComponent={() => (
            <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
              <Stop offset="0" stopColor={fill} stopOpacity={0.2} />
              <Stop offset="1" stopColor={fill} stopOpacity={0.06} />
            </LinearGradient>
          )}
          {...chartProps}
        />
      )}
    </View>
  );
}

export function Sparkline({ values, color }) {
  const lowest = Math.min(...values);
  const highest = Math.max(...values);
  const margin = (highest - lowest || 1) / 5;
  return (
    <AreaChart
      values={values}
      baseline={lowest - margin}
      ceiling={highest + margin / 2}
      color={color}
      height={SPARKLINE_HEIGHT}
      thickness={2}
      hideDataPoints={values.length > 1}
      hideAxesAndRules
      hideYAxisText
    />
  );
}

/** Centres each label under its point, except the outer two, which align with the edges. */
function AxisLabels({ labels }) {
  function getLayout(index) {
    const isInner = labels.length === 1 || (index > 0 && index < labels.length - 1);
    return isInner
      ? { flex: 1, textAlign: 'center' }
      : { flex: 0.6, textAlign: index === 0 ? 'left' : 'right' };
  }
  return (
    <Row gap={0} style={styles.axis}>
      {labels.map((label, index) => (
        <AppText
          key={index}
          variant="meta"
          maxFontSizeMultiplier={1.2}
          style={[styles.axisLabel, getLayout(index)]}
        >
          {label}
        </AppText>
      ))}
    </Row>
  );
}

/** Draws `points` (`{label, value}`), evenly spaced, with a dashed line at `target`. */
export function TrendChart({ points, target, color, label }) {
  const { colors } = useTheme();
  const { t } = useTranslation('goals');
  const { formatCompactNumber, formatNumber } = useFormat();
  const values = points.map((point) => point.value);
  const ticks = calculateTicks([...values, target]);
  const labelledPoints = points.length > MAX_LABELLED_POINT_COUNT ? [points[0], points.at(-1)] : points;
  const formatTick = (tick) =>
    Math.abs(tick) < COMPACT_LABEL_THRESHOLD
      ? formatNumber(tick, { maximumFractionDigits: 2 })
      : formatCompactNumber(tick);

  return (
    <View accessible role="img" aria-label={label}>
      <AreaChart
        values={values}
        baseline={ticks[0]}
        ceiling={ticks.at(-1)}
        color={color}
        height={CHART_HEIGHT}
        axisWidth={AXIS_LABEL_WIDTH}
        edgeSpacing={EDGE_SPACING}
        thickness={2.5}
        hideDataPoints={points.length > MAX_MARKED_POINT_COUNT}
        noOfSections={ticks.length - 1}
        yAxisLabelTexts={ticks.map(formatTick)}
        yAxisTextStyle={{ fontSize: 11, color: colors.muted }}
        rulesType="solid"
        rulesColor={colors.border}
        showReferenceLine1
        referenceLine1Position={target - ticks[0]}
        referenceLine1Config={{
          type: 'dashed',
          color: colors.control,
          thickness: 1.5,
          dashWidth: 5,
          dashGap: 4,
        }}
      />
      <AxisLabels labels={labelledPoints.map((point) => point.label)} />
      <Row gap={3} justify="flex-end" style={styles.legend}>
        {[0, 1, 2].map((index) => (
          <View key={index} style={[styles.dash, { backgroundColor: colors.control }]} />
        ))}
        <AppText variant="meta">{t('keyResult.target')}</AppText>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { pointerEvents: 'none' },
  axis: { alignItems: 'flex-start', marginTop: 8, marginLeft: AXIS_LABEL_WIDTH },
  axisLabel: { fontSize: 11 },
  legend: { marginTop: 4 },
  dash: { width: 5, height: 1.5 },
});
