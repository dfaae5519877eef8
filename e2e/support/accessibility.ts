import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

/** Runs in the page. Names each control under 48 px, and each control or text that runs off the side. */
function layoutFaults(): string[] {
  const controls =
    'a[href], button, input, textarea, [role=button], [role=radio], [role=checkbox], [role=tab]';
  const faults =
    document.documentElement.scrollWidth > innerWidth ? ['The page scrolls sideways'] : [];
  for (const element of document.querySelectorAll(`${controls}, [dir=auto]`)) {
    if (!element.checkVisibility() || element.closest('[aria-hidden=true]')) continue;
    const { width, height, left, right } = element.getBoundingClientRect();
    const name = element.ariaLabel ?? element.textContent;
    if (element.matches(controls) && Math.min(width, height) < 47.5)
      faults.push(`"${name}" is only ${width} x ${height}`);
    if (left < -1 || right > innerWidth + 1) faults.push(`"${name}" runs off the side`);
  }
  return faults;
}

/** Sets the browser's text size, as a percentage. */
export async function setTextSize(page: Page, percent: number): Promise<void> {
  await page.evaluate((size) => (document.documentElement.style.fontSize = size), `${percent}%`);
}

export async function expectNothingSerious(page: Page): Promise<void> {
  const { violations } = await new AxeBuilder({ page }).analyze();
  const serious = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ help, nodes }) => nodes.map(({ html }) => `${help}: ${html}`));
  expect(serious).toEqual([]);
}

/** Checks what is on screen with axe, then its layout as it is, at 320 px, and with text at 200%. */
export async function expectAccessible(page: Page): Promise<void> {
  await expectNothingSerious(page);

  const viewport = page.viewportSize()!;
  // The last pass puts the page back as it was.
  for (const [width, text] of [
    [320, 100],
    [320, 200],
    [viewport.width, 100],
  ] as const) {
    await page.setViewportSize({ ...viewport, width });
    await setTextSize(page, text);
    await expect
      .poll(() => page.evaluate(layoutFaults), `layout at ${width} px with text at ${text}%`)
      .toEqual([]);
  }
}
