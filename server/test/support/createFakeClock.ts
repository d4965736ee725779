export function createFakeClock() {
  let time = Date.now();
  return {
    now: () => new Date(time),
    setTime(instant: Date | string) {
      time = new Date(instant).getTime();
    },
    advanceTime(durationMs: number) {
      time += durationMs;
    },
  };
}
