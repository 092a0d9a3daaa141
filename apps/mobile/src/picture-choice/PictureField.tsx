import { radius, space, Text, useTheme } from '@vireo/design';
import Camera from 'lucide-react-native/icons/camera';
import ImageOff from 'lucide-react-native/icons/image-off';
import Images from 'lucide-react-native/icons/images';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, painted, Picture, useShownPicture } from '../controls';
import { Callout } from '../forms';
import { useHost, useServiceState, type PhotoSource } from '../host';
import { sameTextKey } from '../i18n';
import { localeOf } from '../settings';
import { photosOf } from './photos';
import { PictureSearch } from './PictureSearch';
import { bundledPictures } from './search';

type Problem = `${PhotoSource}Denied` | 'unreadable' | 'notStored';

interface Props<Values extends FieldValues, Saved> {
  control: Control<Values, unknown, Saved>;
  name: FieldPathByValue<Values, string | null>;
  /** The words that the picture is for. Matching pictures are offered before any search. */
  searchHint: string;
  /** A new entry takes the picture that its words name, until someone chooses otherwise. */
  followsHint?: boolean;
  /** The camera needs a permission, which only the vocabulary editor may ask for. */
  withCamera?: boolean;
  /** Takes the choice in place of `name`, which in a list may be another row's once a photo is ready. */
  onChoose?(id: string | null): void;
}

/** A form's picture: one of Vireo's own, a photo, or none. */
export function PictureField<Values extends FieldValues, Saved>({
  searchHint,
  followsHint,
  withCamera,
  onChoose,
  ...field
}: Props<Values, Saved>): ReactNode {
  const { t } = useTranslation();
  const host = useHost();
  const { value, onChange } = useController(field).field;
  const { tones } = useTheme();
  const lexicon = useServiceState(localeOf, locale => locale.lexicon);
  const pictures = useMemo(() => bundledPictures(lexicon, host.drawings), [lexicon, host]);
  const shownId = useShownPicture(value);
  const name = pictures.find(({ id }) => id === value)?.label ?? t('pictures.ownPhoto');
  const [problem, setProblem] = useState<Problem | null>(null);

  const [follows, setFollows] = useState(followsHint && !searchHint && !value);
  useEffect(() => {
    if (!follows) return;
    const key = sameTextKey(searchHint);
    onChange(pictures.find(({ label }) => sameTextKey(label) === key)?.id ?? null);
  }, [follows, searchHint, pictures, onChange]);

  function choose(id: string | null): void {
    setFollows(false);
    setProblem(null);
    (onChoose ?? onChange)(id);
  }

  async function addPhoto(source: PhotoSource): Promise<void> {
    const photo = await photosOf(host).add(source);
    if (photo.outcome === 'cancelled') return;
    if (photo.outcome === 'added') return choose(photo.id);
    if (photo.outcome !== 'denied') return setProblem(photo.outcome);
    choose(null);
    setProblem(`${source}Denied`);
  }

  return (
    <View style={styles.field}>
      <Text variant="label">{t('pictures.title')}</Text>
      {shownId !== null && (
        <View style={[styles.chosen, painted(tones.quiet)]}>
          <View accessible role="img" aria-label={t('pictures.chosen', { name })}>
            <Picture id={shownId} size={64} />
          </View>
          <Button icon={ImageOff} label={t('pictures.none')} onSelect={() => choose(null)} />
        </View>
      )}
      <PictureSearch pictures={pictures} hint={searchHint} chosenId={value} onChoose={choose} />
      {problem && <Callout warning>{t(`pictures.${problem}`)}</Callout>}
      <View style={styles.sources}>
        {withCamera && (
          <Button
            grows
            icon={Camera}
            label={t('pictures.camera')}
            onSelect={() => void addPhoto('camera')}
          />
        )}
        <Button
          grows
          icon={Images}
          label={t('pictures.library')}
          onSelect={() => void addPhoto('library')}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.sm },
  chosen: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.md,
    padding: space.sm,
    borderRadius: radius.md,
  },
  sources: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
