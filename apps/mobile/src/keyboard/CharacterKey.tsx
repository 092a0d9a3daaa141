import ArrowBigUp from 'lucide-react-native/icons/arrow-big-up';
import ArrowBigUpDash from 'lucide-react-native/icons/arrow-big-up-dash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Size } from '../controls';
import { useService, useServiceState } from '../host';
import { useLanguage } from '../settings';
import { capitalOf, isShifted, writingOf } from './editing';
import { Key } from './Key';
import { KeyFace } from './KeyFace';
import { keyboardFor } from './languages';
import type { Layer } from './scripts';
import { typingOf } from './typing';

interface Props extends Size {
  character: string;
  layer?: Layer;
}

/** Only the shift key changes its face. A sentence's own capital does not, so the keys stay still. */
export function CharacterKey({ character, layer, ...size }: Props): ReactNode {
  const { press } = useService(typingOf);
  const language = useLanguage();
  const isUp = useServiceState(typingOf, state => isShifted(state.shift));
  const shifted = layer?.[character];
  const typed = isUp ? (shifted ?? character) : character;
  const label = isUp ? capitalOf(typed, writingOf(language)) : typed;
  const sign = keyboardFor(language.code).signs?.[typed];
  // Nobody needs telling that Shift gives a capital.
  const showsLayer = layer && !/\p{Lu}/u.test(Object.values(layer).join());
  const other = shifted ? (isUp ? character : shifted) : '';
  const hint = showsLayer ? other : sign?.name;
  return (
    <Key
      {...size}
      tone="plain"
      label={sign?.name ?? label}
      renderFace={inside => <KeyFace {...inside} character={sign?.face ?? label} hint={hint} />}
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
