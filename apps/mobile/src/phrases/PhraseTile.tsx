import { fitHeight, fitText, useAppearance } from '@vireo/design';
import Maximize from 'lucide-react-native/icons/maximize-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActionButton,
  Row,
  SentenceTile,
  sentenceBox,
  useLayout,
  useShownPicture,
  type Size,
} from '../controls';
import { useService } from '../host';
import { talkOf } from '../message';
import type { Phrase } from '../phrasebook';
import { speechOf } from '../speech';

const READ_ALL_WIDTH = 56;

/** A phrase that is too long for its tile gets a button that shows it whole without saying it. */
export function PhraseTile({ phrase, width, height }: Size & { phrase: Phrase }): ReactNode {
  const { text, spokenText } = phrase;
  const { t } = useTranslation();
  const { gap } = useLayout();
  const { textScale } = useAppearance();
  const { sayPhrase } = useService(talkOf);
  const { show } = useService(speechOf);
  const pictureId = useShownPicture(phrase.pictureId);

  const box = sentenceBox({ width, height }, pictureId !== null, textScale);
  const isCut =
    fitHeight(fitText(text, { ...box, height: Infinity, maxSize: box.minSize })) > box.height;

  return (
    <Row>
      <SentenceTile
        testID="phrase"
        width={isCut ? width - READ_ALL_WIDTH - gap : width}
        height={height}
        label={text}
        pictureId={pictureId}
        onSelect={() => sayPhrase(text, spokenText)}
      />
      {isCut && (
        <ActionButton
          width={READ_ALL_WIDTH}
          height={height}
          tone="quiet"
          icon={Maximize}
          iconSize={20}
          label={t('phrases.readAll')}
          onSelect={() => show(text)}
        />
      )}
    </Row>
  );
}
