import {
  CommonActions,
  useNavigation,
  usePreventRemove,
  useRoute,
  type Route,
} from '@react-navigation/native';
import { createContext, useContext, useEffect, useRef } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { dialogsOf } from '../controls';
import { defineService, useHost } from '../host';

/** True while the PIN gate covers a page. */
export const LockedContext = createContext(false);

/** A form that was closed behind the PIN: its values by its page's key, and the way to that page. */
const setAsideOf = defineService(() => ({
  values: new Map<string, FieldValues>(),
  routes: new Array<Route<string>>(),
}));

/**
 * Asks before a form with unsaved changes is left. Behind the PIN it is set aside instead: whoever
 * holds the device then must get to the Board, and is not the one to discard a caregiver's work.
 * Returns the way to leave once the changes are saved.
 */
export function useLeaveGuard<Values extends FieldValues, Saved>({
  formState: { isDirty },
  getValues,
  reset,
}: UseFormReturn<Values, unknown, Saved>): () => void {
  const { t } = useTranslation();
  const host = useHost();
  const navigation = useNavigation();
  const { key } = useRoute();
  const isLocked = useContext(LockedContext);
  const isSaved = useRef(false);

  useEffect(() => {
    const { values } = setAsideOf(host);
    if (values.has(key)) reset(values.get(key) as Values, { keepDefaultValues: true });
    values.delete(key);
  }, [host, key, reset]);

  useEffect(() => (isDirty ? host.askBeforeClosing?.() : undefined), [host, isDirty]);

  function setAside(): void {
    const { values, routes } = setAsideOf(host);
    const open = navigation.getState()?.routes ?? [];
    values.set(key, getValues());
    routes.push(...open.slice(0, open.findIndex(route => route.key === key) + 1));
  }

  usePreventRemove(isDirty, async ({ data }) => {
    if (isLocked && !isSaved.current) setAside();
    const mayLeave =
      isLocked ||
      isSaved.current ||
      (await dialogsOf(host).ask({
        title: t('common.discardQuestion'),
        choices: [{ id: 'discard', label: t('common.discard'), tone: 'danger' }],
        cancelLabel: t('common.keepEditing'),
      }));
    if (mayLeave) navigation.dispatch(data.action);
  });

  return () => {
    if (isSaved.current) return;
    isSaved.current = true;
    navigation.goBack();
  };
}

/** Opens the form that was set aside, if there is one, once a caregiver is back. */
export function useReturnToForm(isUnlocked: boolean): void {
  const host = useHost();
  const navigation = useNavigation();
  useEffect(() => {
    const routes = isUnlocked ? setAsideOf(host).routes.splice(0) : [];
    if (routes.length === 0) return;
    navigation.dispatch(state =>
      CommonActions.reset({ ...state, routes, index: routes.length - 1 })
    );
  }, [host, navigation, isUnlocked]);
}
