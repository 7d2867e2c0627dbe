export interface ChartPoint {
  x: number;
  y: number;
}

type Interval = readonly [number, number];

/** Returns the linear map from `domain`, which must have a non-zero length, to `range`. */
export function createScale(domain: Interval, range: Interval): (value: number) => number {
  const factor = (range[1] - range[0]) / (domain[1] - domain[0]);
  return value => range[0] + (value - domain[0]) * factor;
}

export function formatPoint({ x, y }: ChartPoint): string {
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}

/** Returns SVG path data with one subpath for each of `segments`. */
export function buildSegmentsPath(segments: readonly { start: ChartPoint; end: ChartPoint }[]) {
  return segments.map(({ start, end }) => `M${formatPoint(start)}L${formatPoint(end)}`).join('');
}

/** Returns SVG path data for the area between the non-empty `points` and `baselineY`. */
export function buildAreaPath(points: readonly ChartPoint[], baselineY: number): string {
  const corners = [points.at(-1)!, points[0]!].map(({ x }) => ({ x, y: baselineY }));
  return `M${[...points, ...corners].map(formatPoint).join('L')}Z`;
}
