import type { CircleProps } from 'react-native-svg';

type RingGeometry = { circleProps: CircleProps; circumference: number };

/** The stroked circle that fills a square of `size`. */
export function getRingGeometry(size: number): RingGeometry {
  const strokeWidth = Math.round(4 + size / 16);
  const radius = (size - strokeWidth) / 2;
  return {
    circleProps: {
      cx: size / 2,
      cy: size / 2,
      r: radius,
      fill: 'none',
      strokeLinecap: 'round',
      strokeWidth,
    },
    circumference: 2 * Math.PI * radius,
  };
}
