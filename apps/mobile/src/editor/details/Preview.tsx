import { space, Text } from '@vireo/design';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PictureTile, type Size } from '../../controls';
import { useService } from '../../host';
import { speechOf } from '../../speech';

const LARGEST: Size = { width: 200, height: 120 };

interface Props {
  label: string;
  spokenText?: string;
  pictureId: string | null;
  colour: string;
  /** On the board. A tall tile is shown shorter but no narrower, so its label breaks as it will there. */
  size?: Size;
}

export function Preview({ label, spokenText = '', size = LARGEST, ...look }: Props): ReactNode {
  const { t } = useTranslation();
  const speech = useService(speechOf);
  return (
    <View style={styles.preview}>
      <PictureTile
        {...look}
        testID="preview"
        width={Math.min(size.width, LARGEST.width)}
        height={Math.min(size.height, LARGEST.height)}
        label={label}
        accessibleName={t('editor.preview', { label })}
        onSelect={() => speech.say(spokenText.trim() || label, 'word')}
      />
      <Text variant="caption" centred>
        {t('editor.previewAdvice')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ preview: { alignItems: 'center', gap: space.xs } });
