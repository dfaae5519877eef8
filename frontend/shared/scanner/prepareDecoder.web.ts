import { prepareZXingModule, purgeZXingModule } from 'barcode-detector';
import decoder from 'zxing-wasm/reader/zxing_reader.wasm';

let loading: Promise<void> | undefined;

async function load(): Promise<void> {
  try {
    await prepareZXingModule({ overrides: { locateFile: () => decoder }, fireImmediately: true });
  } catch (failure) {
    purgeZXingModule();
    loading = undefined;
    throw failure;
  }
}

/** Loads the QR decoder from our own server. Left alone, expo-camera would fetch it from a CDN. */
export function prepareDecoder(): Promise<void> {
  return (loading ??= load());
}

// Loaded ahead, since the connection may be gone by the first scan. A failure shows at that scan.
setTimeout(() => prepareDecoder().catch(() => {}), 300);
