import type { LoadText } from '../types';

export const load: LoadText = () => import('./text.json');
