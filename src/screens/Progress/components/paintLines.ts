import type { SkCanvas, Skia } from '@shopify/react-native-skia';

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

/** The one drawing of the chart's lines, on a phone's Skia or on a browser's. */
export function paintLines(skia: typeof Skia, canvas: SkCanvas, lines: readonly ChartLine[]): void {
  const paint = skia.Paint();
  paint.setAntiAlias(true);
  paint.setStrokeWidth(2);
  for (const { points, color, dotRadius } of lines) {
    paint.setColor(skia.Color(color));
    points.forEach(({ x, y }, index) => {
      const next = points[index + 1];
      if (next) canvas.drawLine(x, y, next.x, next.y, paint);
      canvas.drawCircle(x, y, dotRadius, paint);
    });
  }
  paint.dispose();
}
