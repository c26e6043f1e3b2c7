export const colors = {
  canvas: '#0C1015',
  card: 'rgba(0, 0, 0, 0.2)',
  /** Darker than sunlit water and lighter than the abyss, so that it shows against both. */
  feedCard: 'rgba(16, 31, 46, 0.55)',
  sheet: '#111823',
  toast: '#253041',
  control: 'rgba(255, 255, 255, 0.07)',
  floatingControl: '#0A111B',
  backdrop: 'rgba(1, 3, 6, 0.72)',
  border: 'rgba(255, 255, 255, 0.08)',
  borderStrong: 'rgba(255, 255, 255, 0.16)',
  track: 'rgba(255, 255, 255, 0.1)',
  transparent: 'transparent',

  textPrimary: '#FFFFFF',
  textBody: '#DDE3EB',
  textSecondary: '#9AA4B2',
  textMuted: '#8590A0',
  textOnAccent: '#0A1626',

  accent: '#1AB8FF',
  success: '#5FD68B',
  caution: '#C9DB5B',
  warning: '#F5B041',
  danger: '#F78F4E',
  destructive: '#F0705A',

  starCore: '#FFFFFF',
  waterSurface: '#0A2A45',
  waterHighlight: '#9FD8FF',
} as const;

export type ColorName = keyof typeof colors;

const DEEP_WATER_COLORS = ['#061829', '#04101D', '#03080F', '#010306'];

/** Colour stops of the water; `depthsM` and `colors` have matching indexes. */
export const waterColumns = {
  // The last stop sets the "depth unknown" band apart from the abyss.
  map: {
    depthsM: [0, 200, 1000, 2000, 3000, 3080],
    colors: ['#08213A', ...DEEP_WATER_COLORS, colors.canvas],
    lightOpacity: 0.8,
  },
  feed: {
    depthsM: [0, 200, 1000, 2000, 3000],
    colors: [colors.waterSurface, ...DEEP_WATER_COLORS],
    lightOpacity: 0.4,
  },
};

/** Fills of the four depth zones in diagrams, where the true water colours would be too close. */
export const zoneColors = {
  sunlit: '#17639B',
  twilight: '#0F4068',
  deep: '#0B2945',
  abyss: '#08182B',
} as const;

/** Appends an alpha channel to a "#RRGGBB" colour. */
export function applyAlpha(colorHex: string, alpha: number): string {
  return `${colorHex}${Math.round(alpha * 255)
    .toString(16)
    .padStart(2, '0')}`;
}
