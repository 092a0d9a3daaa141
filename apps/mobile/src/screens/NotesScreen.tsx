import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../controls';
import { Page } from '../forms';
import { NoteList } from '../notes';
import type { ScreenProps } from './routeParams';

export default function NotesScreen({ navigation }: ScreenProps<'Notes'>): ReactNode {
  const { t } = useTranslation();
  const open = (noteId?: string): void => navigation.navigate('Note', { noteId });
  return (
    <Page
      title={t('notes.title')}
      onBack={navigation.goBack}
      scrolls={false}
      footer={
        <Button grows tone="primary" icon={Plus} label={t('notes.add')} onSelect={() => open()} />
      }
    >
      <NoteList onOpen={open} />
    </Page>
  );
}
