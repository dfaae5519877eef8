// A small phone in gloved hands.
import type { Locator, Page } from '@playwright/test';

export const PHONES = {
  tiny: { width: 320, height: 568, top: 20, bottom: 0 },
  small: { width: 375, height: 667, top: 20, bottom: 0 },
  notched: { width: 390, height: 844, top: 47, bottom: 34 },
};

/** Call before the first `goto`: the app reads its safe areas as it starts. */
export async function holdPhone(page: Page, { width, height, ...insets } = PHONES.small) {
  await page.setViewportSize({ width, height });
  const browser = await page.context().newCDPSession(page);
  await browser.send('Emulation.setSafeAreaInsetsOverride', { insets });
}

/** The second tap lands on whatever is there by then. */
export async function tapTwice(target: Locator, gapMs = 300) {
  const page = target.page();
  await target.click({ trial: true });
  const { x, y, width, height } = (await target.boundingBox())!;
  const browser = await page.context().newCDPSession(page);
  // With their own times, the taps are as far apart on a busy machine as on an idle one.
  const start = Date.now();
  for (const afterMs of [0, gapMs]) {
    await page.waitForTimeout(Math.max(0, start + afterMs - Date.now()));
    const place = { x: x + width / 2, y: y + height / 2 + (afterMs && 4) };
    const timestamp = (start + afterMs) / 1000;
    for (const type of ['mousePressed', 'mouseReleased'] as const)
      await browser.send('Input.dispatchMouseEvent', {
        type,
        ...place,
        timestamp,
        button: 'left',
        clickCount: 1,
      });
  }
  await page.waitForTimeout(300);
}
