/** Keeps the page from starting timers of 2 s or more, so that a toast outlasts its capture. */
export function disableLongTimers(page) {
  return page.evaluate(() => {
    const startTimer = window.setTimeout;
    window.setTimeout = (callback, delayMs, ...parameters) =>
      delayMs >= 2000 ? 0 : startTimer(callback, delayMs, ...parameters);
  });
}
