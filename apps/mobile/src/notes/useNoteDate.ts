import { useMemo } from 'react';
import { useLanguage } from '../settings';

const DAY = { weekday: 'short', year: 'numeric', month: 'short', day: 'numeric' } as const;

export function useNoteDate(): Intl.DateTimeFormat {
  const { code } = useLanguage();
  return useMemo(
    () => new Intl.DateTimeFormat(code, { ...DAY, hour: 'numeric', minute: '2-digit' }),
    [code]
  );
}
