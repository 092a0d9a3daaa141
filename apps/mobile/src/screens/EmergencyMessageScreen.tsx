import type { ReactNode } from 'react';
import { MessageForm } from '../emergency';
import type { ScreenProps } from './routeParams';

export default function EmergencyMessageScreen({
  route,
}: ScreenProps<'EmergencyMessage'>): ReactNode {
  return <MessageForm {...route.params} />;
}
