import type { ReactNode } from 'react';
import { LINE_WIDTH, type TrendCanvasProps } from './chartLines';

/** A browser draws the same lines as SVG, since Skia's engine would be most of the download. */
export default function TrendCanvas({ lines, width, height }: TrendCanvasProps): ReactNode {
  return (
    <svg aria-hidden width={width} height={height} style={{ position: 'relative' }}>
      {lines.map(({ points, color, dotRadius }) => (
        <g key={color} fill={color}>
          <polyline
            points={points.map(({ x, y }) => `${x},${y}`).join(' ')}
            fill="none"
            stroke={color}
            strokeWidth={LINE_WIDTH}
          />
          {points.map(({ x, y }) => (
            <circle key={x} cx={x} cy={y} r={dotRadius} />
          ))}
        </g>
      ))}
    </svg>
  );
}
