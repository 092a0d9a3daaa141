import type { ReactNode } from 'react';
import { Stage } from '../controls';
import { EmergencyBoard } from '../emergency';
import type { ScreenProps } from './routeParams';

export default function EmergencyScreen({ navigation }: ScreenProps<'Emergency'>): ReactNode {
  return (
    <Stage>
      <EmergencyBoard onClose={() => navigation.goBack()} />
    </Stage>
  );
}
