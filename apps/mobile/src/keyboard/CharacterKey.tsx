import ArrowBigUp from 'lucide-react-native/icons/arrow-big-up';
import ArrowBigUpDash from 'lucide-react-native/icons/arrow-big-up-dash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Size } from '../controls';
import { useService, useServiceState } from '../host';
import { useLanguage } from '../settings';
import { capitalOf, isShifted, writingOf } from './editing';
import { Key } from './Key';
import { keyboardFor } from './languages';
import { typingOf } from './typing';

/** A mark that sits on a letter is shown on a dotted circle. */
const standAlone = (character: string): string => character.replace(/^\p{M}/u, '◌$&');

interface Props extends Size {
  character: string;
  /** What Shift makes of it, if not its capital. */
  shifted?: string;
}

/** Only the shift key changes its face. A sentence's own capital does not, so the keys stay still. */
export function CharacterKey({ character, shifted, ...size }: Props): ReactNode {
  const { press } = useService(typingOf);
  const language = useLanguage();
  const isUp = useServiceState(typingOf, state => isShifted(state.shift));
  const typed = isUp ? (shifted ?? character) : character;
  const label = isUp ? capitalOf(typed, writingOf(language)) : typed;
  const sign = keyboardFor(language.code).signs?.[typed];
  return (
    <Key
      {...size}
      tone="plain"
      label={sign?.name ?? label}
      face={sign?.face ?? standAlone(label)}
      hint={
        shifted && !/\p{Lu}/u.test(shifted) ? standAlone(isUp ? character : shifted) : undefined
      }
      onSelect={() => press(typed)}
    />
  );
}

export function ShiftKey(size: Size): ReactNode {
  const { t } = useTranslation();
  const { pressShift } = useService(typingOf);
  const shift = useServiceState(typingOf, state => state.shift);
  const isLocked = shift === 'locked';
  return (
    <Key
      {...size}
      label={t('keyboard.shift')}
      accessibleName={isLocked ? t('keyboard.shiftLocked') : undefined}
      current={isShifted(shift)}
      icon={isLocked ? ArrowBigUpDash : ArrowBigUp}
      tone={isLocked ? 'primary' : shift === 'once' ? 'current' : 'quiet'}
      onSelect={pressShift}
    />
  );
}
