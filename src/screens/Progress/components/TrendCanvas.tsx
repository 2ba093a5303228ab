import { Canvas, Circle, Points } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';

interface Props {
  dots: { id: string; x: number; y: number }[];
  radius: number;
  color: string;
  width: number;
  height: number;
}

/** The only file that imports Skia, so that Skia loads only when the chart is shown. */
export default function TrendCanvas({ dots, radius, color, width, height }: Props): ReactNode {
  return (
    <Canvas style={{ width, height }}>
      <Points
        points={dots.map(({ x, y }) => ({ x, y }))}
        mode="polygon"
        color={color}
        style="stroke"
        strokeWidth={2}
        strokeCap="round"
      />
      {dots.map(({ id, x, y }) => (
        <Circle key={id} cx={x} cy={y} r={radius} color={color} />
      ))}
    </Canvas>
  );
}
