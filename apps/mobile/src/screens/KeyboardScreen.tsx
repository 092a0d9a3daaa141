import type { ReactNode } from 'react';
import { Keyboard } from '../keyboard';

export default function KeyboardScreen(): ReactNode {
  return <Keyboard />;
}
