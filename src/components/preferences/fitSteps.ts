/** The steps of Find Your Fit, in order. Each is also a route parameter. */
export const FIT_STEPS = ['comfort', 'energy', 'reminder'] as const;

export type FitStep = (typeof FIT_STEPS)[number];
