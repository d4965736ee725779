export const priceEstimate = {} as const;
