export const shortlist = {} as const;
