import { words } from '@vireo/vocabulary';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { newDevice } from '../../test/device';
import { localeOf } from '../settings';
import { folderIdFor, foldersOf, phrasebookOf, SAVED_FOLDER } from '.';

async function start(device = newDevice()) {
  const host = await device.launch();
  const book = phrasebookOf(host);
  const { translator } = localeOf(host);
  const all = () => book.state.getState().phrases ?? [];
  return {
    device,
    book,
    translator,
    all,
    folders: () => foldersOf(all(), translator.t),
    texts: (folder: string) => all().flatMap(each => (each.folder === folder ? [each.text] : [])),
    idOf: (text: string) => all().find(phrase => phrase.text === text)?.id ?? '',
    save: (text: string, spokenText = text) => book.save({ text, spokenText, pictureId: null }),
    add: (text: string, folder: string) =>
      book.add({ text, folder, pictureId: null, onWatch: false }),
  };
}

describe('starter phrases', () => {
  it('fill four folders, each with the picture of a built-in word', async () => {
    const { all, folders } = await start();
    expect(folders().map(({ name, phrases }) => `${name} ${phrases.length}`)).toEqual([
      'My phrases 0',
      'Chat 9',
      'Needs 9',
      'About me 9',
      'Going out 9',
    ]);
    expect(all().filter(phrase => !words[phrase.pictureId ?? ''])).toEqual([]);
  });

  it('never come back once deleted', async () => {
    const { device, book, all } = await start();
    await book.remove(all().map(phrase => phrase.id));
    expect((await start(device)).all()).toEqual([]);
  });

  it('are stored with the next edit if the disk was full at first', async () => {
    const { device } = await start();
    device.sqlite.exec(`DELETE FROM phrase; DELETE FROM setting WHERE scope = 'phrasebook';
      CREATE TRIGGER fullDisk BEFORE INSERT ON phrase BEGIN SELECT RAISE(ABORT, 'full'); END`);
    const { book, all } = await start(device);
    expect(all()).toHaveLength(36);
    device.sqlite.exec('DROP TRIGGER fullDisk');
    await book.remove(['starter:love']);
    expect((await start(device)).all()).toHaveLength(35);
  });

  it('follow the language until they are reworded', async () => {
    const { book, translator, texts } = await start();
    await book.edit('starter:hello', { text: 'Hi, how are you?', pictureId: null });
    await book.edit('starter:fine', { text: 'All good' });
    translator.addResourceBundle('de', 'translation', {
      phrases: { starters: { hello: 'Hallo, wie geht’s?', fine: 'Gut, danke' } },
    });
    await translator.changeLanguage('de');
    expect(texts('starter:chat').slice(0, 2)).toEqual(['Hallo, wie geht’s?', 'All good']);
  });
});

describe('Save', () => {
  it('stores a double tap once, and refuses what is empty or too long', async () => {
    const { device, save } = await start();
    const typed = ['I want water', ' i want  WATER', ' ', 'a'.repeat(501)];
    const outcomes = await Promise.all(typed.map(text => save(text)));
    expect(outcomes).toEqual(['saved', 'duplicate', 'empty', 'tooLong']);
    expect((await start(device)).texts(SAVED_FOLDER)).toEqual(['I want water']);
  });

  it('points at a phrase that is already in another folder', async () => {
    const { book, save } = await start();
    await save('i love you');
    expect(book.state.getState().justSavedId).toBe('starter:love');
  });

  it('changes nothing when the write fails', async () => {
    const { device, book, all, save } = await start();
    const before = all();
    device.sqlite.exec('PRAGMA query_only = ON');
    expect(await save('I want water')).toBe('failed');
    expect(await book.remove(['starter:love'])).toBe(false);
    expect(all()).toEqual(before);
  });
});

describe('editing', () => {
  it('drops the old spoken text only when the words change', async () => {
    const { book, all, idOf, save } = await start();
    await save('Hi Siobhan', 'Hi shivawn');
    await book.edit(idOf('Hi Siobhan'), { onWatch: true });
    expect(all().at(-1)).toMatchObject({ spokenText: 'Hi shivawn', onWatch: true });
    await book.edit(idOf('Hi Siobhan'), { text: 'Hi Tom' });
    expect(all().at(-1)).toMatchObject({ text: 'Hi Tom', spokenText: null });
  });

  it('puts phrases that join a folder after its own', async () => {
    const { book, add, texts, folders } = await start();
    await add('Here!', 'School');
    await book.edit('starter:love', { folder: folderIdFor(' school ', folders()) });
    await book.renameFolder('starter:chat', 'School');
    expect(texts('School').slice(0, 3)).toEqual(['Here!', 'I love you', 'Hi, how are you?']);
    expect(folderIdFor('NEEDS', folders())).toBe('starter:needs');
  });

  it('reorders like a list, within one folder, and keeps the order over a restart', async () => {
    const moves = fc.array(fc.tuple(fc.nat(8), fc.integer({ min: -12, max: 12 })));
    await fc.assert(
      fc.asyncProperty(moves, async steps => {
        const { device, book, texts, idOf } = await start();
        const [model, others] = [texts('starter:needs'), texts('starter:chat')];
        for (const [from, by] of steps) {
          const [text = ''] = model.splice(from, 1);
          model.splice(Math.max(0, from + by), 0, text);
          await book.move(idOf(text), by);
        }
        const restarted = await start(device);
        expect(restarted.texts('starter:needs')).toEqual(model);
        expect(restarted.texts('starter:chat')).toEqual(others);
      }),
      { seed: 7, numRuns: 10 }
    );
  });
});
