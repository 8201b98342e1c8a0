const MINUTE_MS = 60_000;

export function createClock() {
  return {
    getNow: () => new Date(),

    /** Calls `listener` at the start of every minute. */
    subscribeToTicks(listener) {
      let timer;
      function scheduleTick() {
        timer = setTimeout(handleTick, MINUTE_MS - (Date.now() % MINUTE_MS));
      }
      function handleTick() {
        scheduleTick();
        listener();
      }
      scheduleTick();
      return () => clearTimeout(timer);
    },
  };
}
