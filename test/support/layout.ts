import { expect, type Page } from '@playwright/test';

/** Runs in the page. */
export function findOverflow(): string[] {
  const width = document.documentElement.clientWidth;
  const found = document.documentElement.scrollWidth > width ? ['the page scrolls sideways'] : [];

  // The app's screens clip what overflows, so the page's own width would show nothing: look at each element too.
  const visit = (element: Element) => {
    const style = getComputedStyle(element);
    if (style.display === 'none' || style.visibility === 'hidden' || style.opacity === '0') return;
    const { left, right, width: ownWidth } = element.getBoundingClientRect();
    const isClipped = style.overflowX === 'hidden';
    // Text for screen readers alone sits in a clipped box of one pixel.
    if (isClipped && ownWidth <= 1) return;
    if (ownWidth > 1 && (left < -1 || right > width + 1)) {
      const name = element.getAttribute('aria-label') ?? element.textContent;
      found.push(`<${element.localName}> "${name.slice(0, 60)}" spans ${Math.round(left)} to ${Math.round(right)}`);
      return;
    }
    // A tab strip, a table or a listing may scroll within itself, and a drawing or an ellipsis clips its own parts.
    const holdsItsOwn =
      ['auto', 'scroll'].includes(style.overflowX) || style.textOverflow === 'ellipsis' || element.localName === 'svg';
    if (!holdsItsOwn) for (const child of element.children) visit(child);
  };
  visit(document.body);
  return found;
}

/** Nothing on the screen reaches past its left or right edge. */
export async function expectNoSidewaysScroll(page: Page): Promise<void> {
  await expect.poll(() => page.evaluate(findOverflow), { message: 'content past the edge', timeout: 5000 }).toEqual([]);
}

/** Runs in the page. Lists the text that extends past a clipping ancestor or its own control, or wraps inside a word. */
export function findClippedText(): string[] {
  const TOLERANCE_PX = 4;
  const range = document.createRange();
  const hasSplitWord = (text: Node) =>
    [...(text.textContent ?? '').matchAll(/\p{L}+/gu)].some((match) => {
      range.setStart(text, match.index);
      range.setEnd(text, match.index + match[0].length);
      return range.getClientRects().length > 1;
    });
  const isClipped = (text: Node) => {
    range.selectNodeContents(text);
    const { left, right, top, bottom } = range.getBoundingClientRect();
    for (let ancestor = text.parentElement; ancestor; ancestor = ancestor.parentElement) {
      const { overflow } = getComputedStyle(ancestor);
      if (/auto|scroll/.test(overflow)) return false;
      if (overflow === 'visible' && ancestor.tabIndex < 0) continue;
      const box = ancestor.getBoundingClientRect();
      if (Math.max(box.left - left, right - box.right, box.top - top, bottom - box.bottom) > TOLERANCE_PX) return true;
    }
    return false;
  };

  const clippedTexts: string[] = [];
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  for (let text = walker.nextNode(); text; text = walker.nextNode()) {
    const content = text.textContent?.trim();
    if (!content || !text.parentElement?.checkVisibility({ opacityProperty: true })) continue;
    // A textarea's child node is its default value, which is never laid out.
    if (text.parentElement.localName === 'textarea') continue;
    // E-mail addresses and TeX source may wrap anywhere.
    if (isClipped(text) || (hasSplitWord(text) && !/[@\\]/.test(content))) clippedTexts.push(content);
  }
  return clippedTexts;
}
