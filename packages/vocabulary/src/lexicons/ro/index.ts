import type { LoadLexicon } from '../../types';

export const load: LoadLexicon = () => import('./lexicon');
