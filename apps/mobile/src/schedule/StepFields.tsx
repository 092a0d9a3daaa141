import { space } from '@vireo/design';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../controls';
import { PictureRow, TextField, useConfirmDelete } from '../forms';
import { PictureField } from '../picture-choice';
import { formatTime, parseTime } from './clockTime';
import type { ScheduleControl } from './formRules';
import { useConventions } from './useConventions';

interface Props {
  control: ScheduleControl;
  index: number;
  isOpen: boolean;
  onToggle(): void;
  /** Absent for a schedule's only step. */
  onDelete?(): void;
}

/** A step's row, which opens into its fields. */
export function StepFields({ control, index, isOpen, onToggle, onDelete }: Props): ReactNode {
  const { t } = useTranslation();
  const conventions = useConventions();
  const confirmDelete = useConfirmDelete();
  const label = useWatch({ control, name: `steps.${index}.label` });
  const typedTime = useWatch({ control, name: `steps.${index}.time` });
  const pictureName = `steps.${index}.pictureId` as const;
  const pictureId = useWatch({ control, name: pictureName });

  const parsed = parseTime(typedTime, conventions);
  const time = parsed === null ? undefined : formatTime(parsed, conventions);
  const examples = {
    morning: formatTime('08:30', conventions),
    evening: formatTime('18:00', conventions),
  };

  async function remove(): Promise<void> {
    const isBlank = !label && !typedTime && !pictureId;
    if (isBlank || (await confirmDelete(t('schedule.deleteStepQuestion'), label))) onDelete?.();
  }

  return (
    <>
      <PictureRow
        label={label.trim() || t('schedule.newStep')}
        hint={time}
        pictureId={pictureId}
        icon={isOpen ? ChevronUp : ChevronDown}
        onSelect={onToggle}
      />
      <View style={isOpen && styles.fields}>
        {isOpen && (
          <>
            <TextField
              control={control}
              name={`steps.${index}.label`}
              label={t('schedule.stepLabel')}
            />
            <TextField
              control={control}
              name={`steps.${index}.time`}
              label={t('schedule.time')}
              hint={time ? t('schedule.timeReadAs', { time }) : t('schedule.timeExample', examples)}
              keyboardType="numbers-and-punctuation"
              autoCapitalize="none"
              autoCorrect={false}
            />
          </>
        )}
        <PictureField
          control={control}
          name={pictureName}
          searchHint={label}
          followsHint
          folded={!isOpen}
        />
        {isOpen && onDelete && (
          <Button
            icon={Trash}
            tone="quiet"
            label={t('schedule.deleteStep')}
            onSelect={() => void remove()}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({ fields: { gap: space.lg, padding: space.md, paddingTop: 0 } });
