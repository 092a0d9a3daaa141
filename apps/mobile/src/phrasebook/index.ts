export { MAX_PHRASE_LENGTH, phrasebookOf, SAVED_FOLDER, type Phrase } from './phrasebook';
