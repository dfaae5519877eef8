/** Whoever copies that storage has the hash's secret too, so only the cost slows their guessing. */
export const hashCost = 2 ** 15;
