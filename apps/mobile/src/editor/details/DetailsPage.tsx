import { space } from '@vireo/design';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, dialogsOf, useLayout } from '../../controls';
import { Page } from '../../forms';
import { useService } from '../../host';
import { tidy } from '../../i18n';
import { PictureField } from '../../picture-choice';
import { ColourField } from './ColourField';
import { Preview, type PreviewProps } from './Preview';

export const MAX_LABEL_LENGTH = 40;

interface Props {
  title: string;
  look: PreviewProps;
  textFields: ReactNode;
  onPicture(id: string | null): void;
  onColour(colour: string): void;
  /** Offered for something built in that has been edited. */
  reset?: { builtInName: string; run(): void };
  remove?: { label: string; run(): void };
  onSave(): void;
  onBack(): void;
  children: ReactNode;
}

/** The form that tiles and categories share. */
export function DetailsPage(props: Props): ReactNode {
  const { title, look, reset, remove } = props;
  const { t } = useTranslation();
  const { ask } = useService(dialogsOf);
  const sideBySide = useLayout().device !== 'phone';
  const label = [...tidy(look.label)].slice(0, MAX_LABEL_LENGTH).join('');

  async function confirmReset(name: string): Promise<void> {
    const answer = await ask({
      title: t('editor.resetQuestion', { name }),
      body: t('editor.resetAdvice'),
      choices: [{ id: 'reset', label: t('editor.reset'), tone: 'danger' }],
    });
    if (answer) reset?.run();
  }

  return (
    <Page
      title={title}
      onBack={props.onBack}
      footer={<Button grows tone="primary" label={t('common.save')} onSelect={props.onSave} />}
    >
      <View style={[styles.group, sideBySide && styles.sideBySide]}>
        <Preview {...look} label={label} />
        <View style={[styles.group, sideBySide && styles.fill]}>{props.textFields}</View>
      </View>
      <ColourField value={look.colour} onChange={props.onColour} />
      <PictureField value={look.pictureId} searchHint={label} onChange={props.onPicture} />
      {props.children}
      <View style={styles.actions}>
        {reset && (
          <Button
            grows
            icon={RotateCcw}
            label={t('editor.reset')}
            onSelect={() => void confirmReset(reset.builtInName)}
          />
        )}
        {remove && <Button grows icon={Trash} label={remove.label} onSelect={remove.run} />}
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  group: { gap: space.lg },
  sideBySide: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
