// What a user does to prepare, pack, send and receive, with every code going through the camera.
import type { Page } from '@playwright/test';
import { expect, press, seen } from './app';
import { clear, show } from './camera';

export async function startPreparing(page: Page, parentCode: string) {
  await press(page, 'Prepare sample');
  await show(page, parentCode);
  await page.getByRole('radio', { name: 'Serum separation' }).click();
}

/** Scans a tube into a preparation or a shipment. */
export async function addTube(page: Page, code: string) {
  await show(page, code);
  await expect(page.getByRole('button', { name: `Remove ${code}` })).toBeVisible();
  await clear(page);
}

export async function startPacking(page: Page, lab: string) {
  await press(page, 'Shipments');
  await press(page, 'New shipment');
  await page.getByRole('radio', { name: lab }).click();
  await press(page, 'Start packing');
}

/** Gives the code that the sender writes on the box. */
export async function closeBox(page: Page) {
  await press(page, 'Close and send');
  await page.getByRole('textbox', { name: 'Courier reference' }).fill('DHL 4471 0932');
  return page.getByRole('dialog').getByText(/^SHP-/).innerText();
}

export async function sendBox(page: Page) {
  await press(page, 'Send shipment');
  await expect(seen(page, 'Sent on')).toBeVisible();
}

export async function scanShipment(page: Page, code: string) {
  await press(page, 'Shipments');
  await press(page, 'Receive shipment');
  await show(page, code);
  await expect(seen(page, /^Confirm receipt/)).toBeVisible();
  await clear(page);
}

export async function confirmReceipt(page: Page) {
  await press(page, /^Confirm receipt/);
  await expect(seen(page, 'Shipment received')).toBeVisible();
}
