/** On a phone, only controls take a second tap amiss, and they drop it themselves. */
export const shield: (x: number, y: number, reach: number, forMs: number) => void = () => undefined;
