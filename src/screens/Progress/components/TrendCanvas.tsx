import { Canvas, createPicture, Picture, Skia } from '@shopify/react-native-skia';
import { useMemo, type ReactNode } from 'react';
import { paintLines, type TrendCanvasProps } from './paintLines';

/** The only file that loads Skia on a phone, so that it loads only when the chart is shown. */
export default function TrendCanvas({ lines, width, height }: TrendCanvasProps): ReactNode {
  const picture = useMemo(
    () => createPicture((canvas) => paintLines(Skia, canvas, lines), { width, height }),
    [lines, width, height],
  );
  return (
    <Canvas style={{ width, height }}>
      <Picture picture={picture} />
    </Canvas>
  );
}
