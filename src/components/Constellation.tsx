import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { createSeededRandom } from '../utils/random';

const DOT_COUNT = 18;
const CENTER = { x: 0.5, y: 0.5 };

export interface ConstellationProps {
  /** The same seed always draws the same dots. */
  seed: string;
  /** Position of the bright dot, as fractions of the width and height. */
  focus?: { x: number; y: number };
  /** Greatest distance of a dot from `focus`, as a fraction of the shorter side. */
  spread?: number;
}

function generateDots(seed: string, radius: number) {
  const getRandom = createSeededRandom(seed);
  return Array.from({ length: DOT_COUNT }, (_, index) => {
    const angle = ((index + getRandom()) / DOT_COUNT) * 2 * Math.PI;
    const distance = radius * (0.38 + 0.62 * getRandom());
    return {
      x: Math.cos(angle) * distance,
      y: Math.sin(angle) * distance,
      radius: Math.sqrt(radius) * (0.13 + 0.27 * getRandom()),
      opacity: 0.4 + 0.55 * getRandom(),
    };
  });
}

export const Constellation = memo(function Constellation({
  seed,
  focus = CENTER,
  spread = 0.48,
}: ConstellationProps) {
  const [{ width, height }, setLayout] = useState({ width: 0, height: 0 });
  const radius = Math.min(width, height) * spread;
  const coreRadius = Math.sqrt(radius) * 0.5 + radius * 0.05;
  const dots = generateDots(seed, radius);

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
          viewBox={`${-focus.x * width} ${-focus.y * height} ${width} ${height}`}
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
