const LINGER_MS = 3000;

const region = document.body.appendChild(document.createElement('div'));
region.ariaLive = 'polite';
region.className = 'sr-only';

export function announce(text: string): void {
  const line = region.appendChild(document.createElement('p'));
  line.textContent = text;
  setTimeout(() => line.remove(), LINGER_MS);
}

/** Browsers speak an alert or status from its role. */
export function useLiveText(): void {}
