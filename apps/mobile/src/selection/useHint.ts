import { useId } from 'react';

export interface Hint {
  /** Shown beside the label, and read out after the name. */
  hint?: string;
  /** The `id` of the text that shows the hint, which is where a browser reads it. */
  hintId?: string;
}

export function useHint(hint: string | undefined): Hint {
  const hintId = useId();
  return hint === undefined ? {} : { hint, hintId };
}
