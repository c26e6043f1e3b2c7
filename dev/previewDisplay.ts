import { Dimensions } from 'react-native';

import { typography } from '@/theme';

/** A browser has no system text scale, so the presets are scaled as a phone would scale them. */
function applyTextScale(textScale: number): void {
  Dimensions.get('window').fontScale = textScale;
  for (const { style, maxScale } of Object.values(typography)) {
    // Beyond `maxScale`, AppText sets the size itself.
    if (textScale <= maxScale) {
      style.fontSize *= textScale;
      style.lineHeight *= textScale;
    }
  }
}

/** In a browser, the safe-area provider reads the padding of an element styled with env() insets. */
function applySafeAreaInsets(top: number, bottom: number): void {
  const styleElement = document.createElement('style');
  styleElement.textContent = `[style*="safe-area-inset"] { padding: ${top}px 0 ${bottom}px !important; }`;
  document.head.append(styleElement);
}

export function applyDisplayParameters(parameters: URLSearchParams): void {
  applyTextScale(Number(parameters.get('textScale') ?? 1));
  // A selector on the style attribute makes every animated style update several times slower.
  if (parameters.has('insetTop') || parameters.has('insetBottom')) {
    applySafeAreaInsets(Number(parameters.get('insetTop')), Number(parameters.get('insetBottom')));
  }
}
