import type { LucideIcon } from 'lucide-react-native';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';
import { useService, useServiceState } from '../../host';
import type { SelectableProps } from '../../selection';
import { useInputMode } from '../access';
import { statusOf } from '../status';

/** The button that rests the pointer, for the frame to show while head tracking is on. */
export function usePauseControl(): (SelectableProps & { icon: LucideIcon }) | undefined {
  const { t } = useTranslation();
  const { state } = useService(statusOf);
  const isPaused = useServiceState(statusOf, status => status.dwellPaused);
  if (useInputMode() !== 'head') return undefined;
  return {
    kind: 'pointer',
    icon: isPaused ? Play : Pause,
    label: t(isPaused ? 'handsFree.resume' : 'handsFree.pause'),
    current: isPaused,
    onSelect: () => state.setState({ dwellPaused: !isPaused }),
  };
}
