// A camera that films a canvas, so that the app decodes real QR images.
import type { BrowserContext, Page } from '@playwright/test';
import QRCode from 'qrcode';

declare global {
  interface Window {
    testCamera: { pictures: HTMLImageElement[]; tracks: MediaStreamTrack[]; height?: number };
  }
}

/** Call before the first `goto`. */
export async function installCamera(target: Page | BrowserContext): Promise<void> {
  await target.addInitScript(() => {
    window.testCamera = { pictures: [], tracks: [] };
    if (!navigator.mediaDevices) return;

    const query = navigator.permissions.query.bind(navigator.permissions);
    navigator.permissions.query = async (permission) =>
      permission.name === 'camera'
        ? ({ state: sessionStorage.cameraPermission ?? 'granted' } as PermissionStatus)
        : query(permission);

    navigator.mediaDevices.getUserMedia = async () => {
      if (sessionStorage.cameraPermission === 'denied')
        throw new DOMException('Permission denied', 'NotAllowedError');
      const canvas = Object.assign(document.createElement('canvas'), { width: 640, height: 480 });
      const pen = canvas.getContext('2d')!;
      const stream = canvas.captureStream();
      const track = stream.getVideoTracks()[0]!;
      window.testCamera.tracks.push(track);
      const filming = setInterval(() => {
        if (track.readyState === 'ended') return clearInterval(filming);
        const { pictures } = window.testCamera;
        pen.fillStyle = '#4b535c';
        pen.fillRect(0, 0, 640, 480);
        pictures.forEach((picture, index) => {
          const centre = (640 * (index + 0.5)) / pictures.length;
          const middle = window.testCamera.height ?? 240;
          pen.drawImage(picture, centre - picture.width / 2, middle - picture.height / 2);
        });
      }, 50);
      return stream;
    };
  });
}

/** Holds one or two codes in front of the camera until the next `show` or `clear`. */
export function show(page: Page, ...codes: string[]): Promise<void> {
  return showAt(page, { height: 240, width: 260 }, ...codes);
}

/** `height` is that of the codes' middle in the frame of 480, and `width` their size. */
export async function showAt(page: Page, { height, width }, ...codes: string[]): Promise<void> {
  const images = await Promise.all(codes.map((code) => QRCode.toDataURL(code, { width })));
  await page.evaluate(
    async ({ sources, height }) => {
      const pictures = sources.map((src) => Object.assign(new Image(), { src }));
      await Promise.all(pictures.map((picture) => picture.decode()));
      Object.assign(window.testCamera, { pictures, height });
    },
    { sources: images, height },
  );
}

export function clear(page: Page): Promise<void> {
  return show(page);
}

/** Sets the permission as a user would: away in settings, and then back in the app. */
async function setPermission(page: Page, permission: PermissionState): Promise<void> {
  await page.evaluate((state) => (sessionStorage.cameraPermission = state), permission);
  for (const visibility of ['hidden', 'visible']) {
    await page.evaluate(async (value) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
      await new Promise(requestAnimationFrame);
    }, visibility);
  }
}

export const deny = (page: Page): Promise<void> => setPermission(page, 'denied');
export const allow = (page: Page): Promise<void> => setPermission(page, 'granted');

export function isFilming(page: Page): Promise<boolean> {
  return page.evaluate(() => window.testCamera.tracks.some((track) => track.readyState === 'live'));
}
