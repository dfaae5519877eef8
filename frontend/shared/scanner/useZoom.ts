import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { phone } from '@/data/device/phone';

const KEY = 'camera zoom';

/**
 * Shares of the lens's range, for about 1, 2 and 3 times. iOS raises its greatest factor to that
 * power, Android multiplies by it, and a browser takes 0 to mean no change.
 */
const STEPS = Platform.select({
  ios: [0, 0.15, 0.25],
  web: [0.0001, 0.15, 0.3],
  default: [0, 0.27, 0.45],
});

/** A lens that cannot focus close up reads a small label from further away. Kept for the phone. */
export function useZoom(): { step: number; zoom: number; next: () => void } {
  const [step, setStep] = useState(0);
  useEffect(() => {
    // If the storage fails, the zoom is only forgotten.
    phone.settings.getItem(KEY).then(
      (kept) => setStep(Number(kept)),
      () => undefined,
    );
  }, []);
  return {
    step,
    zoom: STEPS[step] ?? 0,
    next() {
      const following = (step + 1) % STEPS.length;
      setStep(following);
      phone.settings.setItem(KEY, String(following)).catch(() => undefined);
    },
  };
}
