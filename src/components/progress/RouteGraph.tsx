import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Path } from 'react-native-svg';
import { toDayNumber, type LocalDate } from '../../domain/common/dates';
import { clamp } from '../../domain/common/numbers';
import type { Phase } from '../../domain/route/types';
import { useLayoutWidth } from '../../hooks/useLayoutWidth';
import { useColors } from '../../hooks/useTheme';
import { AppText } from '../AppText';
import { buildAreaPath, buildSegmentsPath, createScale } from './chartGeometry';

const HEIGHT = 124;
const INSET = 9;
const LABEL_HEIGHT = 20;
const LABEL_WIDTH = 84;
const LINE_RANGE = [HEIGHT - 18, LABEL_HEIGHT + INSET] as const;
/** The open-ended maintain phase is drawn this share of the route past the goal or today. */
const MAINTAIN_SHARE = 0.08;

function layOutRoute(phases: readonly Phase[], today: LocalDate, width: number) {
  const firstDay = toDayNumber(phases[0]!.startDate);
  const todayDay = Math.max(firstDay, toDayNumber(today));
  const goalDay = Math.max(todayDay, toDayNumber(phases.at(-1)!.startDate));
  const lastDay = goalDay + Math.max(1, (goalDay - firstDay) * MAINTAIN_SHARE);
  // A phase is drawn up to the next one's start, so that the line has no breaks.
  const vertices = [
    ...phases.map(phase => ({ day: toDayNumber(phase.startDate), kg: phase.startWeightKg })),
    { day: lastDay, kg: phases.at(-1)!.startWeightKg },
  ];
  const weightsKg = vertices.map(vertex => vertex.kg);
  const lowestKg = Math.min(...weightsKg);
  const highestKg = Math.max(...weightsKg);
  const paddingKg = lowestKg === highestKg ? 1 : 0;
  const scaleX = createScale([firstDay, lastDay], [INSET, width - INSET]);
  const scaleY = createScale([lowestKg - paddingKg, highestKg + paddingKg], LINE_RANGE);

  const points = vertices.map(({ day, kg }) => ({ x: scaleX(day), y: scaleY(kg) }));
  const segments = phases.map(({ type }, index) => ({
    type,
    start: points[index]!,
    end: points[index + 1]!,
  }));
  const todayX = scaleX(todayDay);
  const { start, end } = segments.find(segment => segment.end.x > todayX)!;
  const marker = { x: todayX, y: createScale([start.x, end.x], [start.y, end.y])(todayX) };
  return { points, segments, marker, goal: segments.at(-1)!.start };
}

function RouteDrawing({ phases, today, width }: RouteGraphProps & { width: number }) {
  const colors = useColors();
  const { points, segments, marker, goal } = layOutRoute(phases, today, width);
  const labelLeft = clamp(marker.x - LABEL_WIDTH / 2, 0, width - LABEL_WIDTH);
  return (
    <>
      <Svg width={width} height={HEIGHT}>
        <Path d={buildAreaPath(points, HEIGHT)} fill={colors.bulk} fillOpacity={0.12} />
        {(['bulk', 'cut', 'maintain'] as const).map(type => (
          <Path
            key={type}
            d={buildSegmentsPath(segments.filter(segment => segment.type === type))}
            stroke={colors[type]}
            strokeWidth={phases.length > 24 ? 2 : 3}
            strokeLinecap="round"
          />
        ))}
        <Circle
          cx={goal.x}
          cy={goal.y}
          r={6}
          fill={colors.cardBackground}
          stroke={colors.brand}
          strokeWidth={3}
        />
        <Line
          x1={marker.x}
          x2={marker.x}
          y1={LABEL_HEIGHT}
          y2={marker.y}
          stroke={colors.brand}
          strokeDasharray="2 3"
        />
        <Circle
          cx={marker.x}
          cy={marker.y}
          r={7}
          fill={colors.brand}
          stroke={colors.cardBackground}
          strokeWidth={2}
        />
      </Svg>
      <AppText
        variant="caption"
        color="brand"
        align={labelLeft === 0 ? 'left' : 'center'}
        maxFontSizeMultiplier={1}
        style={[styles.label, { left: labelLeft }]}
      >
        You are here
      </AppText>
    </>
  );
}

interface RouteGraphProps {
  phases: readonly Phase[];
  today: LocalDate;
}

/** Hidden from screen readers, because the phase rows give the same information. */
export function RouteGraph(props: RouteGraphProps) {
  const [width, handleLayout] = useLayoutWidth();
  return (
    <View aria-hidden onLayout={handleLayout} style={styles.graph}>
      {width > 0 && <RouteDrawing {...props} width={width} />}
    </View>
  );
}

const styles = StyleSheet.create({
  graph: { height: HEIGHT },
  label: { position: 'absolute', top: 0, width: LABEL_WIDTH },
});
