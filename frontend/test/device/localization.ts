/** The zone in the phone's settings. JavaScript's own dates keep the one that they started in. */
export const system = { timeZone: 'UTC' };

export const getCalendars = () => [{ timeZone: system.timeZone }];
