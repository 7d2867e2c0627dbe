import { memo } from 'react';
import { Circle, Defs, Line, LinearGradient, Path, Stop, Text } from 'react-native-svg';
import {
  buildAreaPath,
  buildSegmentsPath,
  formatPoint,
  type ChartPoint,
} from '../../components/progress/chartGeometry';
import { TEXT_STYLES } from '../../constants/typography';
import { formatWeightValue } from '../../domain/weight/formatWeight';
import { useColors } from '../../hooks/useTheme';
import { AXIS_WIDTH, type PlottedPoint, type WeightChartLayout } from './layOutWeightChart';

const AREA_GRADIENT_ID = 'weight-area';

/** Sparse weigh-ins equal their average, so their dots must be wider than its line. */
function getDotRadius(pointCount: number): number {
  if (pointCount < 15) {
    return 4;
  }
  return pointCount < 45 ? 2.75 : 1.75;
}

/** One path is one native view, whereas each `Circle` would be a view of its own. */
function buildDotsPath(centers: readonly ChartPoint[], radius: number): string {
  const arc = `a${radius} ${radius} 0 1 0`;
  const circle = `m${-radius} 0${arc} ${2 * radius} 0${arc} ${-2 * radius} 0`;
  return centers.map(center => `M${formatPoint(center)}${circle}`).join('');
}

export const WeightPlot = memo(function WeightPlotContent({
  layout,
}: {
  layout: WeightChartLayout;
}) {
  const colors = useColors();
  const { width, baselineY, ticks, points } = layout;
  const lastPoint = points.at(-1)!;
  const segments = points.slice(1).map((point, previousIndex) => ({
    start: points[previousIndex]!.average,
    end: point.average,
    isGap: point.isAfterGap,
  }));
  const gridLines = ticks.map(({ y }) => ({ start: { x: AXIS_WIDTH, y }, end: { x: width, y } }));
  const gapStroke = { stroke: colors.brand, strokeWidth: 1.5, strokeDasharray: '3 5' };
  return (
    <>
      <Defs>
        <LinearGradient id={AREA_GRADIENT_ID} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={colors.bulk} stopOpacity={0.24} />
          <Stop offset={1} stopColor={colors.bulk} stopOpacity={0.03} />
        </LinearGradient>
      </Defs>
      <Path d={buildSegmentsPath(gridLines)} stroke={colors.cardBorder} />
      {ticks.map(({ weightKg, y }) => (
        <Text
          key={weightKg}
          x={AXIS_WIDTH - 6}
          y={y + 4}
          textAnchor="end"
          fontFamily={TEXT_STYLES.caption.fontFamily}
          fontSize={11}
          fill={colors.secondaryText}
        >
          {formatWeightValue(weightKg)}
        </Text>
      ))}
      <Path
        d={buildAreaPath(
          points.map(point => point.average),
          baselineY,
        )}
        fill={`url(#${AREA_GRADIENT_ID})`}
      />
      <Path
        d={buildDotsPath(
          points.map(point => point.weight),
          getDotRadius(points.length),
        )}
        fill={colors.controlOutline}
        fillOpacity={0.8}
      />
      <Path d={buildSegmentsPath(segments.filter(segment => segment.isGap))} {...gapStroke} />
      <Path
        d={buildSegmentsPath(segments.filter(segment => !segment.isGap))}
        stroke={colors.brand}
        strokeWidth={2.5}
        strokeLinecap="round"
      />
      {points.length === 1 && (
        <Line
          x1={AXIS_WIDTH}
          x2={width}
          y1={lastPoint.average.y}
          y2={lastPoint.average.y}
          {...gapStroke}
        />
      )}
      <Circle
        cx={lastPoint.average.x}
        cy={lastPoint.average.y}
        r={8}
        fill={colors.brand}
        fillOpacity={0.18}
      />
      <Circle cx={lastPoint.average.x} cy={lastPoint.average.y} r={4} fill={colors.brand} />
    </>
  );
});

export function SelectionMarker({ point, baselineY }: { point: PlottedPoint; baselineY: number }) {
  const colors = useColors();
  const { x, y } = point.weight;
  return (
    <>
      <Line
        x1={x}
        x2={x}
        y1={0}
        y2={baselineY}
        stroke={colors.controlOutline}
        strokeDasharray="2 3"
      />
      <Circle
        cx={x}
        cy={y}
        r={5}
        fill={colors.cardBackground}
        stroke={colors.primaryText}
        strokeWidth={2.5}
      />
    </>
  );
}
