import { colors } from './colors';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, screen: 20, section: 28, xl: 40 } as const;

export const radius = { small: 10, card: 16, large: 22, pill: 999 } as const;

export const MIN_TOUCH_SIZE = 44;

export const durationsMs = {
  fade: 200,
  cameraReset: 400,
  cameraFlight: 700,
  pulse: 1200,
  toast: 8000,
} as const;

/** The surface of a panel that rises from the bottom of the screen. */
export const sheetSurface = {
  borderTopLeftRadius: radius.large,
  borderTopRightRadius: radius.large,
  borderWidth: 1,
  borderBottomWidth: 0,
  borderColor: colors.border,
  backgroundColor: colors.sheet,
} as const;
