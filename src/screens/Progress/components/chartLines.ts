/** The chart's geometry, which a phone and a browser each draw. */

export const LINE_WIDTH = 2;

interface ChartLine {
  points: { x: number; y: number }[];
  color: string;
  dotRadius: number;
}

export interface TrendCanvasProps {
  lines: ChartLine[];
  width: number;
  height: number;
}
