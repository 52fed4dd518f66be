import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

/** Runs in the page. Rows that scroll sideways on purpose are left out. */
function findOverflow() {
  const scrollsSideways = (element: Element | null): boolean =>
    element !== null &&
    (/auto|scroll/.test(getComputedStyle(element).overflowX) ||
      scrollsSideways(element.parentElement));
  const isContent = (element: Element) =>
    element.matches('button, input, textarea, a, img, svg') ||
    [...element.childNodes].some(node => node instanceof Text && node.data.trim());

  return [...document.body.querySelectorAll(':not([aria-hidden="true"] *)')]
    .filter(element => {
      const { left, right, width } = element.getBoundingClientRect();
      const sticksOut = width > 0 && (left < -1 || right > window.innerWidth + 1);
      return (
        sticksOut &&
        isContent(element) &&
        element.checkVisibility({ opacityProperty: true }) &&
        !scrollsSideways(element.parentElement)
      );
    })
    .map(element => element.ariaLabel || element.textContent || element.outerHTML.slice(0, 120));
}

/** No serious accessibility fault, and nothing off the side of the screen, once it has settled. */
export async function expectSoundScreen(page: Page) {
  await expect(async () => {
    const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
    const serious = violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html}\n${node.failureSummary}`));
    expect({ serious, offScreen: await page.evaluate(findOverflow) }).toEqual({
      serious: [],
      offScreen: [],
    });
  }).toPass({ timeout: 15_000, intervals: [500, 2_000, 15_000] });
}
