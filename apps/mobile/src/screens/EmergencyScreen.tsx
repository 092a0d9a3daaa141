import type { ReactNode } from 'react';
import { Stage } from '../controls';
import { EmergencyTiles } from '../emergency';
import type { ScreenProps } from './routeParams';

export default function EmergencyScreen({ navigation }: ScreenProps<'Emergency'>): ReactNode {
  return (
    <Stage>
      <EmergencyTiles onClose={() => navigation.goBack()} />
    </Stage>
  );
}
