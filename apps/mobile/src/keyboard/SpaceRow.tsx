import { MIN_TARGET } from '@vireo/design';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import KeyboardIcon from 'lucide-react-native/icons/keyboard';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Size } from '../controls';
import { useService, useServiceState } from '../host';
import { useLanguage } from '../settings';
import { CharacterKey } from './CharacterKey';
import { toneOfSpace, writingOf } from './editing';
import { Key } from './Key';
import { keyboardFor } from './languages';
import { keyboardSettingsOf } from './settings';
import { typingOf } from './typing';

/** While there is a reading, it says what it will do to it. */
function SpaceBar(size: Size): ReactNode {
  const { t } = useTranslation();
  const { press } = useService(typingOf);
  const language = useLanguage();
  const reading = useServiceState(typingOf, state => state.reading);
  const writing = writingOf(language);
  const tone = keyboardFor(language.code).signs?.[toneOfSpace(reading, writing) ?? ''];
  const action = writing.transcribe ? 'keyboard.keep' : 'keyboard.convert';
  const label = tone?.name ?? t(reading ? action : 'keyboard.space');
  return <Key {...size} label={label} onSelect={() => press(' ')} />;
}

export function SpaceRow({ page, width, height }: Size & { page: number | null }): ReactNode {
  const { t } = useTranslation();
  const { moveCaret, showPage } = useService(typingOf);
  const { update } = useService(keyboardSettingsOf);
  const { code, direction } = useLanguage();
  const { pages, endMarks } = keyboardFor(code);
  const nextPage = page === null ? 0 : (page + 1) % pages.length;
  const pageLabel = pages[nextPage]?.label ?? '';
  // As near a full-size target as leaves the space bar twice as wide.
  const key = { width: Math.max(width / 10, Math.min(MIN_TARGET, width / 8)), height };

  const pageKey = (
    <Key
      {...key}
      label={pageLabel}
      accessibleName={t('keyboard.otherKeys', { keys: pageLabel })}
      onSelect={() => showPage(nextPage)}
    />
  );
  return (
    <>
      {page === null ? (
        pageKey
      ) : (
        <Key {...key} label={t('keyboard.letters')} onSelect={() => showPage(null)} />
      )}
      {page === null ? (
        <Key
          {...key}
          kind="system"
          icon={KeyboardIcon}
          label={t('keyboard.systemKeys')}
          onSelect={() => void update({ usesSystemKeys: true })}
        />
      ) : (
        pageKey
      )}
      <Key
        {...key}
        kind="repeat"
        icon={ChevronLeft}
        label={t('keyboard.left')}
        onSelect={() => moveCaret(direction === 'rtl')}
      />
      <SpaceBar width={width - 6 * key.width} height={height} />
      <Key
        {...key}
        kind="repeat"
        icon={ChevronRight}
        label={t('keyboard.right')}
        onSelect={() => moveCaret(direction === 'ltr')}
      />
      {endMarks.map(mark => (
        <CharacterKey key={mark} {...key} character={mark} />
      ))}
    </>
  );
}
