import type { TextStyle } from 'react-native';

// One family name per face: Android falls back to the system face when a font loaded at run time
// is combined with fontWeight or fontStyle.
const REGULAR = 'Inter_400Regular';
const ITALIC = 'Inter_400Regular_Italic';
const SEMI_BOLD = 'Inter_600SemiBold';
const BOLD = 'Inter_700Bold';
const EXTRA_BOLD = 'Inter_800ExtraBold';

interface TextPreset {
  style: TextStyle & { fontSize: number; lineHeight: number };
  /** Upper limit on the system text scale. */
  maxScale: number;
}

/** `options.maxScale` defaults to 200%. A null `fontFamily` selects the system face. */
function createPreset(
  fontFamily: string | null,
  fontSize: number,
  lineHeight: number,
  options: TextStyle & { maxScale?: number } = {},
): TextPreset {
  const { maxScale = 2, ...style } = options;
  return { maxScale, style: { ...(fontFamily && { fontFamily }), fontSize, lineHeight, ...style } };
}

const CAPITALS: TextStyle = { letterSpacing: 1, textTransform: 'uppercase' };
const TABULAR: TextStyle = { fontVariant: ['tabular-nums'] };

export const typography = {
  wordmark: createPreset(EXTRA_BOLD, 52, 58, { letterSpacing: -2, maxScale: 1.2 }),
  display: createPreset(EXTRA_BOLD, 36, 40, { letterSpacing: -1, ...TABULAR, maxScale: 1.15 }),
  title: createPreset(EXTRA_BOLD, 32, 36, { letterSpacing: -0.8, maxScale: 1.25 }),
  metricUnit: createPreset(SEMI_BOLD, 15, 36, { letterSpacing: 0, maxScale: 1.25 }),
  heading: createPreset(BOLD, 24, 28, { letterSpacing: -0.5, maxScale: 1.5 }),
  subheading: createPreset(BOLD, 18, 22, { letterSpacing: -0.2, maxScale: 1.7 }),
  lead: createPreset(REGULAR, 17, 25, { maxScale: 1.8 }),
  body: createPreset(REGULAR, 15, 22),
  bodyStrong: createPreset(SEMI_BOLD, 15, 22),
  bodyItalic: createPreset(ITALIC, 15, 22),
  bodyChinese: createPreset(null, 15, 22),
  small: createPreset(REGULAR, 13, 18),
  smallStrong: createPreset(SEMI_BOLD, 13, 18),
  smallItalic: createPreset(ITALIC, 13, 18),
  smallChinese: createPreset(null, 13, 18),
  footnote: createPreset(REGULAR, 12, 17),
  capitals: createPreset(SEMI_BOLD, 11, 14, CAPITALS),
  compactCapitals: createPreset(SEMI_BOLD, 11, 14, { ...CAPITALS, maxScale: 1.25 }),
  button: createPreset(BOLD, 16, 20, { maxScale: 1.6 }),
  field: createPreset(REGULAR, 16, 22, { maxScale: 1.4 }),
  chip: createPreset(SEMI_BOLD, 14, 18, { maxScale: 1.4 }),
  hint: createPreset(REGULAR, 12, 17, { maxScale: 1.25 }),
  tab: createPreset(SEMI_BOLD, 10, 14, { ...CAPITALS, maxScale: 1.25 }),
  // Text positioned in a diagram does not scale; its content is also available as body text.
  diagram: createPreset(SEMI_BOLD, 11, 14, { maxScale: 1 }),
  diagramNote: createPreset(REGULAR, 11, 14, { maxScale: 1 }),
  diagramCapitals: createPreset(SEMI_BOLD, 10, 14, {
    ...CAPITALS,
    letterSpacing: 0.7,
    maxScale: 1,
  }),
  diagramFigure: createPreset(BOLD, 14, 18, { letterSpacing: -0.3, ...TABULAR, maxScale: 1 }),
};

export type TextVariant = keyof typeof typography;
