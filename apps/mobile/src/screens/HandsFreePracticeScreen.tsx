import type { ReactNode } from 'react';
import { Stage } from '../controls';
import { Practice } from '../hands-free';
import type { ScreenProps } from './routeParams';

export default function HandsFreePracticeScreen({
  navigation,
}: ScreenProps<'HandsFreePractice'>): ReactNode {
  return (
    <Stage>
      <Practice onClose={() => navigation.goBack()} />
    </Stage>
  );
}
