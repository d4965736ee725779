export const pollingOptions = {
  refetchInterval: 20_000,
  refetchOnWindowFocus: true,
};
