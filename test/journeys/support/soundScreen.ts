import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const WIDTHS = [820, 390, 320];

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

/** Runs in the page. A chart's bars, a month's days and a PDF's links are as wide as they can be. */
function findSmallTargets() {
  const controls =
    'button, a, input, [role="tab"], [role="radio"], [role="checkbox"], [role="switch"]';
  return [...document.body.querySelectorAll(controls)]
    .filter(control => {
      const { width, height } = control.getBoundingClientRect();
      const isExcused = control.closest('[aria-hidden="true"], [role="group"], [role="document"]');
      return width > 0 && Math.round(Math.min(width, height)) < 44 && !isExcused;
    })
    .map(control => control.ariaLabel || control.textContent);
}

const twoFrames = () =>
  new Promise(done => requestAnimationFrame(() => requestAnimationFrame(done)));

async function findSeriousFaults(page: Page) {
  // Sending axe to the page again would cost as much as running it.
  const isLoaded = await page.evaluate(() => 'axe' in window);
  const { violations } = await new AxeBuilder({ page, axeSource: isLoaded ? ';' : undefined })
    .options({ reporter: 'no-passes', selectors: false, preload: false })
    // Slow, and never serious.
    .disableRules(['region', 'heading-order', 'landmark-one-main', 'page-has-heading-one'])
    .exclude('div[aria-hidden="true"]')
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html}\n${node.failureSummary}`));
}

const expectNone = (message: string, find: () => Promise<unknown[]>) =>
  expect.poll(find, { message, timeout: 20_000, intervals: [250, 1_000, 3_000] }).toEqual([]);

/** No serious accessibility fault, and nothing off the side of the screen, once it has settled. */
export async function expectSoundScreen(page: Page) {
  await expectNone('accessibility faults', () => findSeriousFaults(page));
  await expectNone('off the screen', () => page.evaluate(findOverflow));
}

/** Also checks the size of targets. The page is left at the last width, which saves a resize. */
export async function expectSoundAtEveryWidth(page: Page) {
  await expectSoundScreen(page);
  const { width: first, height } = page.viewportSize()!;
  for (const width of WIDTHS.filter(width => width !== first)) {
    await page.setViewportSize({ width, height });
    await page.evaluate(twoFrames);
    await expectNone(`off the screen at ${width}`, () => page.evaluate(findOverflow));
  }
  await expectNone('targets under 44 pt', () => page.evaluate(findSmallTargets));
}
