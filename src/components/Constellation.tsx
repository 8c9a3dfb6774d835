import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { createSeededRandom } from '../utils/random';

const MAX_DOT_COUNT = 18;
/** Points of radius for each dot, so that the dots of a small drawing do not merge. */
const RADIUS_PER_DOT = 3;

export const CENTER_FOCUS = { x: 0.5, y: 0.5 };

export interface ConstellationProps {
  /** The same seed always draws the same dots. */
  seed: string;
  /** Position of the bright dot, as fractions of the width and height. Defaults to a point derived from `seed`. */
  focus?: { x: number; y: number };
  /** Greatest distance of a dot from `focus`, as a fraction of the shorter side. 0 draws nothing. */
  spread?: number;
  /** Width of the dots' area divided by its height. */
  aspectRatio?: number;
}

function generateFocus(getRandom: () => number) {
  return { x: 0.3 + 0.4 * getRandom(), y: 0.3 + 0.4 * getRandom() };
}

function generateDots(getRandom: () => number, radius: number, aspectRatio: number) {
  const dotCount = Math.min(MAX_DOT_COUNT, Math.round(radius / RADIUS_PER_DOT));
  return Array.from({ length: dotCount }, (_, index) => {
    const angle = ((index + 2 * getRandom()) / dotCount) * 2 * Math.PI;
    const distance = radius * (0.38 + 0.62 * getRandom());
    return {
      x: Math.cos(angle) * distance * aspectRatio,
      y: Math.sin(angle) * distance,
      radius: Math.sqrt(radius) * (0.14 + 0.34 * getRandom()),
      opacity: 0.4 + 0.55 * getRandom(),
    };
  });
}

export const Constellation = memo(function Constellation({
  seed,
  focus,
  spread = 0.58,
  aspectRatio = 1,
}: ConstellationProps) {
  const [{ width, height }, setLayout] = useState({ width: 0, height: 0 });
  const radius = Math.min(width, height) * spread;
  const coreRadius = Math.sqrt(radius) * 0.5 + radius * 0.05;
  const getRandom = createSeededRandom(seed);
  const dots = generateDots(getRandom, radius, aspectRatio);
  const origin = focus ?? generateFocus(getRandom);

  return (
    <View
      aria-hidden
      style={styles.canvas}
      onLayout={(event) => setLayout(event.nativeEvent.layout)}
    >
      {radius > 0 && (
        <Svg
          width={width}
          height={height}
          viewBox={`${-origin.x * width} ${-origin.y * height} ${width} ${height}`}
        >
          <Path
            d={dots.map((dot) => `M0 0L${dot.x} ${dot.y}`).join('')}
            stroke="white"
            strokeOpacity={0.22}
            strokeWidth={0.7}
          />
          {dots.map((dot, index) => (
            <Circle
              key={index}
              cx={dot.x}
              cy={dot.y}
              r={dot.radius}
              fill="white"
              fillOpacity={dot.opacity}
            />
          ))}
          <Circle r={coreRadius * 2} fill="white" fillOpacity={0.2} />
          <Circle r={coreRadius} fill="white" />
        </Svg>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  canvas: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
