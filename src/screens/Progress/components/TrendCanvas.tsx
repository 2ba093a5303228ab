import { Canvas, createPicture, Picture, type SkCanvas, Skia } from '@shopify/react-native-skia';
import { type ReactNode, useMemo } from 'react';
import { LINE_WIDTH, type TrendCanvasProps } from './chartLines';

function paintLines(canvas: SkCanvas, lines: TrendCanvasProps['lines']): void {
  const paint = Skia.Paint();
  paint.setAntiAlias(true);
  paint.setStrokeWidth(LINE_WIDTH);
  for (const { points, color, dotRadius } of lines) {
    paint.setColor(Skia.Color(color));
    points.forEach(({ x, y }, index) => {
      const next = points[index + 1];
      if (next) canvas.drawLine(x, y, next.x, next.y, paint);
      canvas.drawCircle(x, y, dotRadius, paint);
    });
  }
  paint.dispose();
}

/** The only file that loads Skia on a phone, so that it loads only when the chart is shown. */
export default function TrendCanvas({ lines, width, height }: TrendCanvasProps): ReactNode {
  const picture = useMemo(
    () => createPicture((canvas) => paintLines(canvas, lines), { width, height }),
    [lines, width, height],
  );
  return (
    <Canvas style={{ width, height }}>
      <Picture picture={picture} />
    </Canvas>
  );
}
