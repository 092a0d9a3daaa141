import ClipboardPlus from 'lucide-react-native/icons/clipboard-plus';
import Plus from 'lucide-react-native/icons/plus';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../controls';
import { Callout, LinkRow, PictureRow, Section } from '../forms';
import { useService } from '../host';
import { emergencyMessagesOf, useEmergencyMessages } from './messages';
import { BUILT_IN_MESSAGES } from './record';
import { missingFrom } from './slots';

const MOST_MESSAGES = 12;

interface Props {
  onEditCard(): void;
  /** Without an id, for a new message. */
  onEditMessage(id?: string): void;
}

export function EmergencySetup({ onEditCard, onEditMessage }: Props): ReactNode {
  const { t } = useTranslation();
  const { restore } = useService(emergencyMessagesOf);
  const messages = useEmergencyMessages();
  return (
    <>
      <Section>
        <LinkRow
          icon={ClipboardPlus}
          label={t('emergency.infoCard')}
          hint={t('emergency.infoCardHint')}
          onSelect={onEditCard}
        />
      </Section>
      <Section title={t('emergency.messageList')}>
        {messages.map(({ id, text, pictureId }) => (
          <PictureRow
            key={id}
            label={text}
            pictureId={pictureId}
            onSelect={() => onEditMessage(id)}
          />
        ))}
      </Section>
      {messages.length < MOST_MESSAGES ? (
        <Button icon={Plus} label={t('emergency.addMessage')} onSelect={() => onEditMessage()} />
      ) : (
        <Callout>{t('emergency.full', { max: MOST_MESSAGES })}</Callout>
      )}
      {missingFrom(messages, BUILT_IN_MESSAGES).length > 0 && (
        <Button icon={RotateCcw} label={t('emergency.restore')} onSelect={() => void restore()} />
      )}
    </>
  );
}
