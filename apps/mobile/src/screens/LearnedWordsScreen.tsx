import type { LearnedWord } from '@vireo/prediction';
import Sprout from 'lucide-react-native/icons/sprout';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, Loading } from '../controls';
import { Page, useConfirmDelete } from '../forms';
import { useService } from '../host';
import { LearnedWords } from '../keyboard';
import { suggestionsOf } from '../suggestions';
import type { ScreenProps } from './routeParams';

export default function LearnedWordsScreen({ navigation }: ScreenProps<'LearnedWords'>): ReactNode {
  const { t } = useTranslation();
  const confirmForget = useConfirmDelete('learnedWords.forget');
  const { learnedWords, forget, forgetAll } = useService(suggestionsOf);
  const [words, setWords] = useState<LearnedWord[] | null>();
  useEffect(() => void learnedWords().then(setWords), [learnedWords]);

  async function confirm(title: string, body: string, action: () => Promise<void>): Promise<void> {
    if (!(await confirmForget(title, body))) return;
    await action();
    setWords(await learnedWords());
  }

  const forgetOne = (word: string): void =>
    void confirm(t('learnedWords.oneQuestion', { word }), t('learnedWords.oneBody'), () =>
      forget(word)
    );

  const footer = (
    <Button
      grows
      label={t('learnedWords.forgetAll')}
      onSelect={() =>
        void confirm(t('learnedWords.allQuestion'), t('learnedWords.allBody'), forgetAll)
      }
    />
  );

  return (
    // The button stays under an empty list, since another language may have words.
    <Page
      title={t('learnedWords.title')}
      onBack={navigation.goBack}
      scrolls={false}
      footer={footer}
    >
      {words === undefined ? (
        <Loading />
      ) : words === null ? (
        <EmptyState
          icon={TriangleAlert}
          title={t('learnedWords.failed')}
          advice={t('learnedWords.failedAdvice')}
        />
      ) : words.length === 0 ? (
        <EmptyState
          icon={Sprout}
          title={t('learnedWords.empty')}
          advice={t('learnedWords.emptyAdvice')}
        />
      ) : (
        <LearnedWords words={words} onForget={forgetOne} />
      )}
    </Page>
  );
}
