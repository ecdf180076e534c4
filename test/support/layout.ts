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
