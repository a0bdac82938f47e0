import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

/** A browser has no system text size, so this enlarges what a phone would. It runs in the page. */
function enlargeText(scale) {
  const texts = [
    ...document.querySelectorAll('[dir=auto]:not([data-enlarged], [aria-hidden], [role=tab] *, [role=img] *)'),
  ];
  const sizes = texts.map((text) =>
    ['fontSize', 'lineHeight'].map((name) => parseFloat(getComputedStyle(text)[name]) * scale),
  );
  texts.forEach((text, index) => {
    Object.assign(text.style, { fontSize: `${sizes[index][0]}px`, lineHeight: `${sizes[index][1]}px` });
    text.dataset.enlarged = true;
  });
}

/** Text that runs off the screen, and controls too small for a thumb. It runs in the page. */
function layoutFaults() {
  const shown = (selector) =>
    [...document.querySelectorAll(selector)].filter(
      (element) => element.checkVisibility() && !element.closest('aside, [aria-hidden=true]'),
    );
  const failing = (selector, fails) =>
    shown(selector)
      .filter((element) => fails(element.getBoundingClientRect()))
      .map((element) => element.ariaLabel ?? element.textContent);
  return {
    offScreen: failing('[dir=auto]', ({ left, right }) => left < 0 || right > window.innerWidth),
    tooSmall: failing(
      '[role=button], [role=tab], [role=radio], [role=checkbox], input',
      ({ width, height }) => Math.min(width, height) < 43.5,
    ),
  };
}

/** Returns `inspect(name)`, which checks the page as it stands and leaves its picture in build/screens. */
export const inspectorOf = (page, { width, textScale }) =>
  async function inspect(name) {
    await expect(page.getByText(/^Loading /)).toHaveCount(name.includes('loading') ? 1 : 0);
    await page.evaluate(enlargeText, textScale);
    const { violations } = await new AxeBuilder({ page })
      .exclude('aside')
      .setLegacyMode()
      .options({ resultTypes: ['violations'] })
      .analyze();
    await page.screenshot({ path: `build/screens/${width}/${name}.png`, style: 'aside { display: none }' });
    const serious = violations.filter(({ impact }) => ['serious', 'critical'].includes(impact));
    expect
      .soft(
        serious.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`),
        name,
      )
      .toEqual([]);
    expect.soft(await page.evaluate(layoutFaults), name).toEqual({ offScreen: [], tooSmall: [] });
  };
