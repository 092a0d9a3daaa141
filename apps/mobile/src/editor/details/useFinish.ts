import { useLeaveGuard } from '../../forms';
import { useService } from '../../host';
import { applyEditOf, type Edit } from '../edits';

/** Makes a change by a button count as a typed one does. */
export const AS_CHANGE = { shouldDirty: true };

/** Guards a form's changes. The function returned makes an edit, and leaves if it was stored. */
export function useFinish(hasChanges: boolean): (edit: Edit) => Promise<boolean> {
  const apply = useService(applyEditOf);
  const leave = useLeaveGuard(hasChanges);
  return async edit => {
    const isStored = await apply(edit);
    if (isStored) leave();
    return isStored;
  };
}
