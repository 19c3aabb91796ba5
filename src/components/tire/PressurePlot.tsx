import type { ReactNode } from 'react';
import Svg, { Circle, Line, Polyline, Rect } from 'react-native-svg';
import { useUnistyles } from 'react-native-unistyles';

import type { PressureChartData } from '@/domain/tire/pressureChart';
import { PRESSURE_COLORS } from './pressureColors';

const POINT_RADII = { sparse: 4, dense: 2 };
const MAX_SPARSE_POINT_COUNT = 24;
const STROKE_WIDTH = 1.5;
const TARGET_DASH_PATTERN = [5, 4];

interface PressurePlotProps {
  chart: PressureChartData;
  width: number;
  height: number;
  /** The margin around the plot area, which keeps a point on its edge from being clipped. */
  inset: number;
}

export function PressurePlot({ chart, width, height, inset }: PressurePlotProps): ReactNode {
  const { colors, tints } = useUnistyles().theme;
  const { points, targetY, warningY, criticalY } = chart;
  const scaleX = (x: number): number => inset + x * (width - 2 * inset);
  const scaleY = (y: number): number => inset + y * (height - 2 * inset);
  const radius = points.length > MAX_SPARSE_POINT_COUNT ? POINT_RADII.dense : POINT_RADII.sparse;
  const coldCoordinates = points
    .filter(({ cold }) => cold)
    .map(({ x, y }) => `${scaleX(x)},${scaleY(y)}`);
  const bands = [
    { top: warningY, bottom: criticalY, fill: tints.statusDueSoon },
    { top: criticalY, bottom: 1, fill: tints.statusOverdue },
  ];

  return (
    <Svg width={width} height={height}>
      {bands.map(({ top, bottom, fill }) => (
        <Rect
          key={fill}
          y={scaleY(top)}
          width={width}
          height={scaleY(bottom) - scaleY(top)}
          fill={fill}
        />
      ))}
      <Line x2={width} y1={scaleY(0)} y2={scaleY(0)} stroke={colors.border} />
      <Line
        x2={width}
        y1={scaleY(targetY)}
        y2={scaleY(targetY)}
        stroke={colors.secondaryText}
        strokeDasharray={TARGET_DASH_PATTERN}
      />
      {coldCoordinates.length > 1 && (
        <Polyline
          points={coldCoordinates.join(' ')}
          fill="none"
          stroke={colors.accent}
          strokeWidth={STROKE_WIDTH}
          strokeLinejoin="round"
        />
      )}
      {points.map(({ id, x, y, cold, level }) => {
        const color = colors[PRESSURE_COLORS[level] ?? 'accent'];
        return (
          <Circle
            key={id}
            cx={scaleX(x)}
            cy={scaleY(y)}
            r={radius}
            fill={cold ? color : colors.cardBackground}
            stroke={color}
            strokeWidth={STROKE_WIDTH}
          />
        );
      })}
    </Svg>
  );
}
