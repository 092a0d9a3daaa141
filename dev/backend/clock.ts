export interface TestClock {
  now(): number;
  /** The clock runs on from the time given. Null returns it to the real time. */
  set(time: number | null): void;
}

export function createTestClock(): TestClock {
  let offset = 0;
  return {
    now: () => Date.now() + offset,
    set(time) {
      offset = time === null ? 0 : time - Date.now();
    },
  };
}
