import WholeWord from 'lucide-react-native/icons/whole-word';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { catalogOf, colourOfWord, visibleWords } from '../catalog';
import { EmptyState, PictureTile, TilePages, type Size } from '../controls';
import { useHost, useServiceState } from '../host';
import { messageOf, talkOf } from '../message';
import { localeOf } from '../settings';
import { boardOf } from './state';
import { formsOfLastWord, type Form } from './forms';

export function FormsPanel(size: Size): ReactNode {
  const { t } = useTranslation();
  const host = useHost();
  const draft = useServiceState(messageOf, state => state.draft);
  const locale = useServiceState(localeOf, state => state);
  const catalog = useServiceState(catalogOf, state => state);
  const close = (): void => boardOf(host).showPanel(null);

  function choose({ word, apply }: Form): void {
    talkOf(host).echo(word.spokenText);
    messageOf(host).edit(apply);
    close();
  }

  const forms = formsOfLastWord(draft, locale, visibleWords(catalog));
  return (
    <TilePages
      {...size}
      title={t('board.forms')}
      items={forms}
      minTile={{ width: 96, height: 64 }}
      sizedFor={forms.length}
      onClose={close}
      empty={
        <EmptyState icon={WholeWord} title={t('board.noForms')} advice={t('board.noFormsAdvice')} />
      }
      renderTile={(form, tile) => (
        <PictureTile
          {...tile}
          testID="tile"
          label={form.word.label}
          pictureId={form.word.pictureId}
          colour={colourOfWord(form.word.wordId)}
          onSelect={() => choose(form)}
        />
      )}
    />
  );
}
