/** On a phone, every way back already goes through the navigator. */
export const useBrowserBack: (isHeld: boolean, onBack: () => void) => void = () => undefined;
