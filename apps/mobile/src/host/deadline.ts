export const LATE = Symbol('late');

/** What `work` gives, or `LATE` after `ms`. A host's call can hang, and speaking must not. */
export function within<T>(ms: number, work: Promise<T>): Promise<T | typeof LATE> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => resolve(LATE), ms);
    void work.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
