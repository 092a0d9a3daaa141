import { defineService } from './service';

interface Lull {
  /** Holds background work back until `ms` from now. */
  postpone(ms: number): void;
  /** Background work awaits this between its steps. */
  wait(): Promise<void>;
}

/** Keeps loading out of the way of a tap, since both need the same thread. */
export const lullOf = defineService<Lull>(() => {
  const waiting: (() => void)[] = [];
  let timer: ReturnType<typeof setTimeout> | undefined;
  return {
    postpone(ms) {
      if (timer !== undefined) clearTimeout(timer);
      timer = setTimeout(() => {
        timer = undefined;
        waiting.splice(0).forEach(resume => resume());
      }, ms);
    },
    wait: () => new Promise(resolve => (timer === undefined ? resolve() : waiting.push(resolve))),
  };
});
