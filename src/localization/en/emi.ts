export const emi = {} as const;
