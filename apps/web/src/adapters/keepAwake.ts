function request(): void {
  // A refusal, as in battery-saving mode, only means that the screen sleeps as usual.
  if (!document.hidden) void Promise.allSettled([navigator.wakeLock?.request('screen')]);
}

/** A browser drops the lock whenever the page is hidden. */
export function keepAwake(): void {
  request();
  document.addEventListener('visibilitychange', request);
}
