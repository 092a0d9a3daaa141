import { space, Text } from '@vireo/design';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, useShownPicture } from '../controls';
import { Callout } from '../forms';
import { useHost, type PhotoSource } from '../host';
import { ChosenPicture } from './ChosenPicture';
import { photosOf } from './photos';
import { PictureSearch } from './PictureSearch';

type Problem = `${PhotoSource}Denied` | 'unreadable' | 'notStored';

interface Props<Values extends FieldValues, Saved> {
  control: Control<Values, unknown, Saved>;
  name: FieldPathByValue<Values, string | null>;
  /** The words that the picture is for. Matching pictures are offered before any search. */
  searchHint: string;
  /** A new entry takes a picture from its words, until someone chooses otherwise. */
  followsHint?: boolean;
  /** The camera needs a permission, which only the vocabulary editor may ask for. */
  withCamera?: boolean;
  /** Shows nothing, but still takes a photo that was on its way. */
  folded?: boolean;
}

/** A form's picture: one of Vireo's own, a photo, or none. */
export function PictureField<Values extends FieldValues, Saved>({
  searchHint,
  followsHint,
  withCamera,
  folded,
  ...field
}: Props<Values, Saved>): ReactNode {
  const { t } = useTranslation();
  const host = useHost();
  const { value, onChange } = useController(field).field;
  const shownId = useShownPicture(value);
  const [problem, setProblem] = useState<Problem | null>(null);
  const [follows, setFollows] = useState(followsHint && !searchHint && !value);

  // In a list, this field's row may have moved up or gone by the time a photo is ready.
  const setValue = useRef<typeof onChange>(undefined);
  useEffect(() => {
    setValue.current = onChange;
    return () => (setValue.current = undefined);
  }, [onChange]);

  function choose(id: string | null): void {
    setFollows(false);
    setProblem(null);
    setValue.current?.(id);
  }

  async function addPhoto(source: PhotoSource): Promise<void> {
    const photo = await photosOf(host).add(source);
    if (photo.outcome === 'cancelled') return;
    if (photo.outcome === 'added') return choose(photo.id);
    if (photo.outcome !== 'denied') return setProblem(photo.outcome);
    choose(null);
    setProblem(`${source}Denied`);
  }

  if (folded) return null;
  return (
    <View style={styles.field}>
      <Text variant="label">{t('pictures.title')}</Text>
      {shownId !== null && <ChosenPicture id={shownId} onRemove={() => choose(null)} />}
      <PictureSearch
        hint={searchHint}
        chosenId={value}
        onChoose={choose}
        onSuggest={follows ? onChange : undefined}
      />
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
  sources: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
