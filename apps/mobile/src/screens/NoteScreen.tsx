import type { ReactNode } from 'react';
import { NoteForm } from '../notes';
import type { ScreenProps } from './routeParams';

export default function NoteScreen({ route }: ScreenProps<'Note'>): ReactNode {
  return <NoteForm noteId={route.params.noteId} />;
}
