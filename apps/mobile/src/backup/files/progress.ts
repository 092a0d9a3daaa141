/** Hears how much of a job is done, from 0 to 1. Awaiting it lets the screen draw and speak. */
export type Progress = (done: number) => Promise<void>;

/** The progress of one step, which takes up a stretch of the whole. */
export const part =
  (progress: Progress, from: number, to: number): Progress =>
  done =>
    progress(from + done * (to - from));
