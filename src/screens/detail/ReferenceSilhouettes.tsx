import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { colors } from '@/theme';

/** From head to fin tip. */
export const DIVER_LENGTH_M = 2;
export const BUS_LENGTH_M = 12;

interface SilhouetteProps {
  pointsPerMetre: number;
}

/** Drawn in centimetres. */
export function DiverSilhouette({ pointsPerMetre }: SilhouetteProps) {
  const width = DIVER_LENGTH_M * pointsPerMetre;
  return (
    <Svg width={width} height={width * 0.29} viewBox="0 0 200 58">
      <Rect
        x={29}
        y={2}
        width={52}
        height={13}
        rx={6.5}
        fill={colors.textMuted}
        transform="rotate(4 55 8)"
      />
      <Path d="M30 7C20 3 12 5 9 12" fill="none" stroke={colors.textMuted} strokeWidth={1.5} />
      <Path
        fill={colors.textSecondary}
        d="M22 18C32 13 46 15 60 17C72 19 82 17 92 19C104 20 114 24 124 24C136 19 148 14 160 11C172 6 186 2 199 3L196 11C184 14 172 16 162 18C150 24 140 31 128 35C140 37 152 38 163 39C176 39 189 43 200 48L195 54C183 52 172 48 162 46C148 47 136 48 124 46C110 45 98 41 86 39C72 38 62 39 50 39L47 49C46 53 42 54 38 54L14 55C9 55 9 50 14 49L36 45L35 36C30 34 26 30 21 28Z"
      />
      <Circle cx={12} cy={20} r={10} fill={colors.textSecondary} />
      <Rect x={0} y={17} width={8} height={8} rx={2.5} fill={colors.accent} />
    </Svg>
  );
}

const BUS_WINDOW_OFFSETS = [21, 37, 53, 69, 85, 101];
const BUS_WHEEL_OFFSETS = [27, 90];

/** Drawn in decimetres. */
export function BusSilhouette({ pointsPerMetre }: SilhouetteProps) {
  const width = BUS_LENGTH_M * pointsPerMetre;
  return (
    <Svg width={width} height={(width * 32) / 120} viewBox="0 0 120 32">
      <Path
        d="M6 0H116Q120 0 120 4V25Q120 28 117 28H3Q0 28 0 25V15L2 4Q3 0 6 0Z"
        fill={colors.textMuted}
      />
      <Path d="M4 5H8V17H2ZM10.5 5H18.5V25H10.5Z" fill={colors.sheet} />
      {BUS_WINDOW_OFFSETS.map((x) => (
        <Rect key={x} x={x} y={5} width={14} height={10} rx={1.2} fill={colors.sheet} />
      ))}
      {BUS_WHEEL_OFFSETS.map((x) => (
        <Circle
          key={x}
          cx={x}
          cy={27}
          r={4.6}
          fill={colors.textMuted}
          stroke={colors.sheet}
          strokeWidth={1.6}
        />
      ))}
    </Svg>
  );
}
