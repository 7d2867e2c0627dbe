import { createScale, type ChartPoint } from '../../components/progress/chartGeometry';
import { toDayNumber } from '../../domain/common/dates';
import { calculateWeightTicks } from '../../domain/weight/chartAxes';
import type { WeightPoint, WeightSeries } from '../../domain/weight/weightSeries';

export const CHART_HEIGHT = 150;
/** The space left of the plot, for the weight labels. */
export const AXIS_WIDTH = 38;
const INSET = 8;

export interface PlottedPoint extends WeightPoint {
  weight: ChartPoint;
  average: ChartPoint;
}

export interface WeightChartLayout {
  width: number;
  baselineY: number;
  ticks: { weightKg: number; y: number }[];
  points: PlottedPoint[];
}

/** `series.points` must not be empty. */
export function layOutWeightChart(series: WeightSeries, width: number): WeightChartLayout {
  const ticksKg = calculateWeightTicks(
    series.points.flatMap(point => [point.weightKg, point.averageKg]),
  );
  const baselineY = CHART_HEIGHT - INSET;
  const dayRange = [toDayNumber(series.startDate), toDayNumber(series.endDate)] as const;
  const scaleX = createScale(dayRange, [AXIS_WIDTH + INSET, width - INSET]);
  const scaleY = createScale([ticksKg[0]!, ticksKg.at(-1)!], [baselineY, INSET]);
  const points = series.points.map(point => {
    const x = scaleX(toDayNumber(point.date));
    return {
      ...point,
      weight: { x, y: scaleY(point.weightKg) },
      average: { x, y: scaleY(point.averageKg) },
    };
  });
  const ticks = ticksKg.map(weightKg => ({ weightKg, y: scaleY(weightKg) }));
  return { width, baselineY, ticks, points };
}

export function findNearestPoint({ points }: WeightChartLayout, x: number): PlottedPoint {
  const getDistance = (point: PlottedPoint) => Math.abs(point.weight.x - x);
  return points.reduce((nearest, point) =>
    getDistance(point) < getDistance(nearest) ? point : nearest,
  );
}
