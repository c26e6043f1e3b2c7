import type { Page } from '@playwright/test';

/** Describes each control under 44 pt, each word that is split across lines, and each text off screen. */
export function findLayoutFaults(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const faults: string[] = [];

    for (const control of document.querySelectorAll(
      '[role=button], [role=tab], [role=checkbox], [role=radio], [role=switch], input:not([readonly])',
    )) {
      const { width, height } = control.getBoundingClientRect();
      if (control.checkVisibility() && Math.round(Math.min(width, height)) < 44) {
        faults.push(`control "${control.ariaLabel}" is ${width} × ${height}`);
      }
    }

    const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    for (let node = walker.nextNode(); node; node = walker.nextNode()) {
      const text = node.textContent ?? '';
      const parent = node.parentElement;
      if (
        !parent?.checkVisibility() ||
        parent.closest('[aria-hidden=true]') ||
        text.startsWith('http')
      ) {
        continue;
      }
      // The map and the chip rows extend beyond the screen by design, as does truncated text.
      let isClippedByDesign = parent.closest('[data-testid=map-screen]') !== null;
      for (let ancestor: Element | null = parent; ancestor; ancestor = ancestor.parentElement) {
        const { overflowX, textOverflow } = getComputedStyle(ancestor);
        isClippedByDesign ||= overflowX === 'auto' || textOverflow === 'ellipsis';
      }
      for (const match of text.matchAll(/[A-Za-z]+/g)) {
        const range = document.createRange();
        range.setStart(node, match.index);
        range.setEnd(node, match.index + match[0].length);
        const { left, right } = range.getBoundingClientRect();
        if (new Set([...range.getClientRects()].map(({ top }) => top)).size > 1) {
          faults.push(`word "${match[0]}" is split across lines`);
        } else if (!isClippedByDesign && (left < 0 || right > innerWidth)) {
          faults.push(`word "${match[0]}" is off screen`);
        }
      }
    }
    return faults;
  });
}
