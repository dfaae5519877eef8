// eslint-disable-next-line no-restricted-properties -- a browser follows the system's zone
export const systemZone = (instant: number): number => -new Date(instant).getTimezoneOffset();
