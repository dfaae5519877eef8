// A tab's press is told only to the navigator, so Collect leaves word here that it wants to ask.
let ask: ((tab: string) => void) | null = null;

/** Returns the way to stop. */
export function askBeforeLeaving(question: (tab: string) => void): () => void {
  ask = question;
  return () => {
    ask = null;
  };
}

/** True if the press is held until the user has answered. */
export function holdsTabPress(tab: string): boolean {
  if (!ask || tab === 'collect') return false;
  ask(tab);
  return true;
}
