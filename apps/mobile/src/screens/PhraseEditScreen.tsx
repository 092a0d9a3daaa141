import type { ReactNode } from 'react';
import { PhraseForm } from '../phrases';
import type { ScreenProps } from './routeParams';

export default function PhraseEditScreen({ route }: ScreenProps<'PhraseEdit'>): ReactNode {
  return <PhraseForm {...route.params} />;
}
