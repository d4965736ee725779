// RTK Query's cache expiry timers would outlive a test file by a minute.
const timers = new Set<NodeJS.Timeout>();

for (const name of ['setTimeout', 'setInterval'] as const) {
  globalThis[name] = new Proxy(globalThis[name], {
    apply(startTimer, thisArgument, parameters) {
      const timer = Reflect.apply(startTimer, thisArgument, parameters);
      timers.add(timer);
      // A late response can still start a timer after `afterAll`.
      timer.unref();
      return timer;
    },
  });
}

afterAll(() => timers.forEach(timer => clearTimeout(timer)));
