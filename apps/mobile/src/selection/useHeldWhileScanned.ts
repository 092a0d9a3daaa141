import { useState } from 'react';
import { useServiceState } from '../host';
import { selectionOf } from './selection';

/** Keeps the source of a row of chips as it was for as long as a scan is among them. */
export function useHeldWhileScanned<Source extends object>(latest: Source | null): Source | null {
  const [shown, show] = useState(latest);
  const isBehind = shown !== latest;
  const isHeld = useServiceState(selectionOf, state => state.chipsHeld && isBehind && !!shown);
  if (isBehind && !isHeld) show(latest);
  return isHeld ? shown : latest;
}
