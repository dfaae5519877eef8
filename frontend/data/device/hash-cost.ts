/** The keychain guards the hash's secret, and a phone has no JIT for more. */
export const hashCost = 2 ** 10;
