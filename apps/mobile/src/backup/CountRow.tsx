import { Text } from '@vireo/design';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { rowStyle, RowText } from '../forms';
import { useLanguage } from '../settings';

interface Props {
  label: string;
  hint?: string;
  count: number;
}

export function CountRow({ count, ...text }: Props): ReactNode {
  const { code } = useLanguage();
  return (
    <View accessible testID="count" style={rowStyle}>
      <RowText {...text} />
      <Text variant="heading">{count.toLocaleString(code)}</Text>
    </View>
  );
}
