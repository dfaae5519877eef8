const cover = document.createElement('div');
cover.style.cssText = 'position: fixed; z-index: 100000; touch-action: manipulation';
cover.onmousedown = (event) => event.preventDefault();
let timer: ReturnType<typeof setTimeout> | undefined;

/** Covers a spot for a moment, where a browser would take a second tap to zoom, select or refocus. */
export function shield(x: number, y: number, reach: number, forMs: number): void {
  const [left, top, size] = [x - reach, y - reach, 2 * reach].map((length) => `${length}px`);
  Object.assign(cover.style, { left, top, width: size, height: size });
  document.body.append(cover);
  clearTimeout(timer);
  timer = setTimeout(() => cover.remove(), forMs);
}
