import type { ReactNode } from 'react';
import { TextBox } from '../controls';

interface Props {
  label: string;
  value: string;
  onChangeText(text: string): void;
}

export function SearchBox({ label, ...input }: Props): ReactNode {
  return (
    <TextBox
      {...input}
      aria-label={label}
      placeholder={label}
      inputMode="search"
      autoCapitalize="none"
      autoCorrect={false}
    />
  );
}
