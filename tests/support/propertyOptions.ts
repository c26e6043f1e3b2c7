/** fast-check options: a fixed seed, so that a failure repeats. */
export const PROPERTY_OPTIONS = { seed: 48, numRuns: 200 };
