import type { Field } from './controls';
import type { Gesture } from './hand';

declare global {
  var ledger: {
    /** The ids of the user's records, and the stamp of each text that a form said it had saved. */
    kept: Set<string>;
    saves: number;
    /** Selects a control, and notes what the app then confirms as saved or deleted. */
    select(control: HTMLElement, gesture: Gesture): Promise<void>;
    /** Notes the texts in the open form, which saving it may overwrite. */
    noteOpenForm(): void;
    /** The open form is about to lock, and may be closed and opened again with its changes. */
    noteLock(): void;
    /** Throws if anything kept has gone, unless `mayGo` allows it. */
    audit(mayGo?: (entry: string) => boolean): Promise<void>;
  };
}

/** Runs in the page. Typed text carries a stamp, such as `zq12qz`, by which it is found again. */
export function installLedger() {
  const RECORDS = `
    SELECT 'note ' || id AS id, body AS text FROM note
    UNION ALL SELECT 'phrase ' || id, json_array(text, folder) FROM phrase
    UNION ALL SELECT 'category ' || id, name FROM category
    UNION ALL SELECT 'tile ' || id, json_array(label, spokenText) FROM tile
    UNION ALL SELECT 'schedule ' || id, name FROM schedule
    UNION ALL SELECT 'schedule ' || scheduleId, label FROM scheduleStep
    UNION ALL SELECT 'game ' || id, '' FROM gameSession
    UNION ALL SELECT 'emergency ' || name, json FROM setting WHERE scope = 'emergency'`;
  const stampsIn = (text: string | null) => text?.match(/zq\d+qz/g) ?? [];
  const formFields = () => controls.all<Field>('[aria-invalid]');
  const phraseCount = () => [...ledger.kept].filter(entry => entry.startsWith('phrase ')).length;
  /** By each form's Save button, the stamps that have stood in its fields. */
  const opened = new WeakMap<HTMLElement, Set<string>>();
  const locked = new Set<string>();

  function noteOpenForm() {
    const stamps = formFields().flatMap(field => stampsIn(field.value));
    const save = stamps.length > 0 && controls.named('save');
    if (save) opened.set(save, new Set([...(opened.get(save) ?? []), ...stamps]));
  }

  function confirmsDeletion(control: HTMLElement) {
    const isChoice = control.closest('[role=alertdialog]') && control.nextElementSibling;
    if (isChoice) return !controls.is(control, 'discard');
    return controls.is(control, 'restore') || controls.shows('chooseHeir');
  }

  async function settle(control: HTMLElement, isBusy = () => false) {
    hand.press(control);
    do await database.quiet();
    while (isBusy());
  }

  async function saveForm(save: HTMLElement) {
    const stamps: string[] = formFields().flatMap(field => stampsIn(field.value));
    await ledger.audit();
    await settle(save, () => save.isConnected && save.ariaDisabled === 'true');
    if (!save.isConnected) {
      ledger.saves++;
      stamps.forEach(stamp => ledger.kept.add(stamp));
    }
    const wasShown = (entry: string) => locked.has(entry) || opened.get(save)?.has(entry) === true;
    await ledger.audit(entry => wasShown(entry) && !stamps.includes(entry));
  }

  async function savePhrase(save: HTMLElement) {
    await ledger.audit();
    const [before, wasShown] = [phraseCount(), controls.shows('phraseSaved')];
    await settle(save);
    if (wasShown || !controls.shows('phraseSaved')) return;
    ledger.saves++;
    await ledger.audit();
    if (phraseCount() <= before) throw new Error('A phrase was called saved, and is not stored');
  }

  async function remove(choice: HTMLElement) {
    const restores = controls.is(choice, 'restore');
    await ledger.audit();
    await settle(choice, () => restores && controls.all('[role=progressbar]').length > 0);
    await ledger.audit(() => true);
  }

  globalThis.ledger = {
    kept: new Set(),
    saves: 0,
    noteOpenForm,
    noteLock() {
      const save = controls.named('save');
      if (save) opened.get(save)?.forEach(stamp => locked.add(stamp));
    },
    async select(control, gesture) {
      noteOpenForm();
      if (confirmsDeletion(control)) await remove(control);
      else if (controls.is(control, 'save') && formFields().length > 0) await saveForm(control);
      else if (controls.is(control, 'savePhrase')) await savePhrase(control);
      else gesture(control);
    },
    async audit(mayGo = () => false) {
      const rows = await database.query(RECORDS);
      const stored = new Set(rows.flatMap(({ id = '', text = '' }) => [id, ...stampsIn(text)]));
      const lost = [...ledger.kept].filter(entry => !stored.has(entry) && !mayGo(entry));
      ledger.kept = stored;
      if (lost.length > 0) throw new Error(`Saved and then lost: ${lost.join(', ')}`);
    },
  };
}
