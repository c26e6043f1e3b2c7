export { applyAlpha, type ColorName, colors, waterColumns, zoneColors } from './colors';
export { durationsMs, MIN_TOUCH_SIZE, radius, sheetSurface, spacing } from './metrics';
export { type TextVariant, typography } from './typography';
