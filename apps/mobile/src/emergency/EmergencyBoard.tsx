import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PictureTile, TilePages, useLayout } from '../controls';
import { useHost, useServiceState } from '../host';
import { InfoCard } from './InfoCard';
import { emergencyMessagesOf } from './messages';
import { shownPhone } from './phone';
import { emergencyRecordOf } from './record';
import { sayMessage } from './sayMessage';

/** Of the screen's longer side. */
const CARD_SHARE = 0.37;
/** Small enough that the built-in messages share one page with the card on a 320 pt phone. */
const MIN_TILE = { width: 96, height: 72 };
/** On every screen, with or without a card, so that a message keeps its row and column. */
const GRID = { rows: 3, cols: 2 };

function useCardText(): string {
  const { t } = useTranslation();
  const { contactLabel, phone, medicalNotes } = useServiceState(emergencyRecordOf, all => all);
  const contact = [contactLabel, shownPhone(phone)].filter(Boolean).join('\n');
  return [contact && t('emergency.cardContact', { contact }), medicalNotes]
    .filter(Boolean)
    .join('\n');
}

export function EmergencyBoard({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const host = useHost();
  const { width, height, gap } = useLayout();
  const slots = useServiceState(emergencyMessagesOf, state => state.slots);
  const cardText = useCardText();

  const screen = { width, height };
  const side = width > height ? 'width' : 'height';
  const card = { ...screen, [side]: Math.round(screen[side] * CARD_SHARE) };
  const tiles = cardText ? { ...screen, [side]: screen[side] - card[side] - gap } : screen;

  return (
    <View style={{ gap, flexDirection: side === 'width' ? 'row' : 'column' }}>
      <TilePages
        {...tiles}
        title={t('frame.Emergency')}
        items={slots}
        minTile={MIN_TILE}
        leastGrid={GRID}
        onClose={onClose}
        renderTile={(message, size) => (
          <PictureTile
            {...size}
            testID="tile"
            label={message.text}
            pictureId={message.pictureId}
            colour="red"
            onSelect={() => sayMessage(host, message)}
          />
        )}
      />
      {cardText !== '' && <InfoCard {...card} text={cardText} />}
    </View>
  );
}
