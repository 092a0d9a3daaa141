import type { ReactNode } from 'react';
import { PhraseForm } from '../phrases';
import { useWatchStatusText } from '../watch';
import type { ScreenProps } from './routeParams';

export default function PhraseEditScreen({ route }: ScreenProps<'PhraseEdit'>): ReactNode {
  const watchStatus = useWatchStatusText();
  return <PhraseForm {...route.params} watchStatus={watchStatus} />;
}
