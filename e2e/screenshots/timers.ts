/** Disables timers of 1.5 s or more, so that a toast or an ended call outlasts its capture. */
export function disableLongTimers(page) {
  return page.evaluate(() => {
    const startTimer = window.setTimeout;
    window.setTimeout = (callback, delayMs, ...parameters) =>
      delayMs >= 1500 ? 0 : startTimer(callback, delayMs, ...parameters);
  });
}
