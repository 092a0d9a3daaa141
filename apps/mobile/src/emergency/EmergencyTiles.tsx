import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PictureTile, TilePages, useLayout } from '../controls';
import { useService } from '../host';
import { speechOf } from '../speech';

const MESSAGES = [
  { id: 'help', pictureId: 'help' },
  { id: 'pain', pictureId: 'hurt' },
  { id: 'caregiver', pictureId: 'caregiver' },
  { id: 'breathe', pictureId: 'cant-breathe' },
  { id: 'ambulance', pictureId: 'ambulance' },
  { id: 'cannotSpeak', pictureId: 'i-use-this-to-talk' },
] as const;

export function EmergencyTiles({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const { width, height } = useLayout();
  const { say } = useService(speechOf);
  return (
    <TilePages
      {...{ width, height, onClose }}
      title={t('frame.Emergency')}
      items={MESSAGES}
      minTile={{ width: 120, height: 100 }}
      enlarge
      renderTile={({ id, pictureId }, size) => {
        const label = t(`emergency.messages.${id}`);
        return (
          <PictureTile
            {...size}
            {...{ label, pictureId }}
            testID="tile"
            colour="red"
            onSelect={() => say(label, 'emergency')}
          />
        );
      }}
    />
  );
}
