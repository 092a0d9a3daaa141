export { NoteForm } from './NoteForm';
export { NoteList } from './NoteList';
