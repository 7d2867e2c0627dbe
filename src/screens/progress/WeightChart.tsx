import { useMemo, useState } from 'react';
import { View, type GestureResponderEvent, type ViewStyle } from 'react-native';
import Svg from 'react-native-svg';
import { AppText } from '../../components/AppText';
import { Artwork } from '../../components/Artwork';
import { Column, Row } from '../../components/Stack';
import { RADIUS, SPACING } from '../../constants/layout';
import type { LocalDate } from '../../domain/common/dates';
import { formatNearDate } from '../../domain/common/formatDate';
import { formatDateTicks } from '../../domain/weight/chartAxes';
import { formatWeight } from '../../domain/weight/formatWeight';
import {
  describeWeightSeries,
  type WeightPoint,
  type WeightSeries,
} from '../../domain/weight/weightSeries';
import { useLayoutWidth } from '../../hooks/useLayoutWidth';
import { createThemedStyles } from '../../hooks/useTheme';
import { AXIS_WIDTH, CHART_HEIGHT, findNearestPoint, layOutWeightChart } from './layOutWeightChart';
import { SelectionMarker, WeightPlot } from './WeightPlot';

const CAPTION_HEIGHT = 24;
const DATE_AXIS_HEIGHT = 16;

function LegendEntry({ label, markerStyle }: { label: string; markerStyle: ViewStyle }) {
  return (
    <Row gap={6}>
      <View style={markerStyle} />
      <AppText variant="small" color="secondaryText">
        {label}
      </AppText>
    </Row>
  );
}

function ChartCaption({ series, point }: { series: WeightSeries; point?: WeightPoint }) {
  const styles = useStyles();
  if (point) {
    return (
      <AppText variant="small" color="secondaryText">
        <AppText variant="smallLabel">{formatWeight(point.weightKg)}</AppText>
        {` on ${formatNearDate(point.date, series.endDate)} · average ${formatWeight(point.averageKg)}`}
      </AppText>
    );
  }
  if (series.points.length === 1) {
    return (
      <AppText variant="small" color="secondaryText">
        Weigh in again to see your trend.
      </AppText>
    );
  }
  return (
    <Row wrap style={styles.legend}>
      <LegendEntry label="Weigh-in" markerStyle={styles.legendDot} />
      <LegendEntry label="7-day average" markerStyle={styles.legendLine} />
    </Row>
  );
}

function PlottedChart({ series, width }: { series: WeightSeries; width: number }) {
  const styles = useStyles();
  const layout = useMemo(() => layOutWeightChart(series, width), [series, width]);
  const [selectedDate, setSelectedDate] = useState<LocalDate | null>(null);
  const selectedPoint = layout.points.find(point => point.date === selectedDate);
  const selectPoint = ({ nativeEvent }: GestureResponderEvent) =>
    setSelectedDate(findNearestPoint(layout, nativeEvent.locationX).date);
  return (
    <>
      <View style={styles.caption}>
        <ChartCaption series={series} point={selectedPoint} />
      </View>
      <View
        accessible
        role="img"
        aria-label={describeWeightSeries(series)}
        style={styles.touchArea}
        onStartShouldSetResponder={() => true}
        onResponderGrant={selectPoint}
        onResponderMove={selectPoint}
        onResponderTerminate={() => setSelectedDate(null)}
      >
        <Svg width={width} height={CHART_HEIGHT}>
          <WeightPlot layout={layout} />
          {selectedPoint && <SelectionMarker point={selectedPoint} baselineY={layout.baselineY} />}
        </Svg>
        <Row justify="space-between" style={styles.dateAxis}>
          {formatDateTicks(series.startDate, series.endDate).map(label => (
            <AppText
              key={label}
              variant="caption"
              color="secondaryText"
              maxFontSizeMultiplier={1.2}
            >
              {label}
            </AppText>
          ))}
        </Row>
      </View>
    </>
  );
}

export function WeightChart({ series }: { series: WeightSeries }) {
  const styles = useStyles();
  const [width, handleLayout] = useLayoutWidth();
  const isEmpty = series.points.length === 0;
  return (
    <View onLayout={handleLayout} style={styles.chart}>
      {isEmpty && (
        <Column accessible align="center" justify="center" gap={SPACING.tiny} style={styles.empty}>
          <Artwork name="balance-scale" size={64} />
          <AppText variant="label" align="center">
            No weigh-ins in this period
          </AppText>
          <AppText variant="small" color="secondaryText" align="center">
            Weigh in today, or pick a longer range.
          </AppText>
        </Column>
      )}
      {!isEmpty && width > 0 && <PlottedChart series={series} width={width} />}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  chart: { minHeight: CAPTION_HEIGHT + CHART_HEIGHT + DATE_AXIS_HEIGHT },
  caption: { minHeight: CAPTION_HEIGHT },
  // With `box-only`, `locationX` is always relative to this view.
  touchArea: { pointerEvents: 'box-only', userSelect: 'none' },
  dateAxis: { paddingLeft: AXIS_WIDTH },
  empty: {
    flexGrow: 1,
    padding: SPACING.insideCard,
    borderRadius: RADIUS.thumbnail,
    backgroundColor: colors.screenBackground,
  },
  legend: { rowGap: 0, columnGap: SPACING.insideCard },
  legendDot: {
    width: 6,
    height: 6,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.controlOutline,
  },
  legendLine: {
    width: 14,
    height: 3,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.brand,
  },
}));
