import { radius, space, useTheme } from '@vireo/design';
import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, painted, Picture } from '../controls';
import { useHost } from '../host';
import { namedPicturesOf } from './library';

export function ChosenPicture({ id, onRemove }: { id: string; onRemove(): void }): ReactNode {
  const { t } = useTranslation();
  const name =
    namedPicturesOf(useHost()).find(picture => picture.id === id)?.label ?? t('pictures.ownPhoto');
  return (
    <View style={[styles.chosen, painted(useTheme().tones.quiet)]}>
      <View accessible role="img" aria-label={t('pictures.chosen', { name })}>
        <Picture id={id} size={64} />
      </View>
      <Button icon={ImageOff} label={t('pictures.none')} onSelect={onRemove} />
    </View>
  );
}

const styles = StyleSheet.create({
  chosen: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.md,
    padding: space.sm,
    borderRadius: radius.md,
  },
});
