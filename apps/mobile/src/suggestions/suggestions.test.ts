import { describe, expect, it } from 'vitest';
import { catalogOf } from '../catalog';
import { messageOf, talkOf } from '../message';
import { phrasebookOf } from '../phrasebook';
import { localeOf, settingsOf } from '../settings';
import { storageOf, upsert } from '../storage';
import { deviceWithPack, englishPack, launchTalker, nextTask } from './test/talker';

describe('learning', () => {
  it('offers a word spoken once, also after a restart', async () => {
    const { speak, offered, device } = await launchTalker();
    expect(offered('bring ril')).not.toContain('riluzole');
    await speak('bring riluzole');
    expect(offered('Ril')).toContain('Riluzole');
    expect((await launchTalker(device)).offered('I need ril')).toContain('riluzole');
  });

  it('reads back more rows than one batch holds', async () => {
    const { host, device } = await launchTalker();
    const gram = (n: number) =>
      `z${String(n).replace(/\d/g, digit => 'abcdefghij'.charAt(+digit))}`;
    const rows = Array.from({ length: 1200 }, (_, n) => ({
      language: 'en',
      gram: gram(n),
      count: 1,
      lastUsed: n,
    }));
    await storageOf(host).write(upsert('learned', rows));
    expect(await (await launchTalker(device)).suggestions.learnedWords()).toHaveLength(1200);
  });

  it('keeps each language to its own words', async () => {
    const { host, speak, offered, suggestions } = await launchTalker();
    const locale = localeOf(host).state;
    const { language } = locale.getState();
    await speak('bring riluzole');
    locale.setState({ language: { ...language, code: 'es' } });
    expect(await suggestions.learnedWords()).toEqual([]);
    expect(offered('bring ril')).not.toContain('riluzole');
    locale.setState({ language });
    await suggestions.load();
    expect(offered('bring ril')).toContain('riluzole');
  });

  it('forgets one word, or all, for good', async () => {
    const { speak, offered, suggestions, stored } = await launchTalker();
    await speak('bring riluzole to Zubin');
    await suggestions.forget('riluzole');
    expect(offered('bring ril')).not.toContain('riluzole');
    expect(stored().join()).not.toContain('riluzole');
    expect(offered('tell zu')).toContain('Zubin');
    await suggestions.forgetAll();
    expect(offered('tell zu')).not.toContain('Zubin');
    expect(stored()).toEqual([]);
  });

  it('goes on listing a word that could not be erased', async () => {
    const { speak, suggestions, device } = await launchTalker();
    await speak('bring riluzole');
    device.sqlite.exec('PRAGMA query_only = ON');
    await suggestions.forget('riluzole');
    expect((await suggestions.learnedWords())?.map(({ word }) => word)).toContain('riluzole');
  });
});

describe('privacy', () => {
  it('learns nothing while "Don\'t remember" is on', async () => {
    const { host, speak, stored } = await launchTalker();
    await settingsOf(host).update({ remember: false });
    await speak('bring riluzole');
    expect(stored()).toEqual([]);
  });

  it('learns nothing from a message with a private word, or from a quick reply', async () => {
    const { host, speak, stored } = await launchTalker();
    talkOf(host).sayPhrase("Wait, I'm typing");
    await speak('Zubin touched my penis');
    expect(stored()).toEqual([]);
  });

  it.each([false, true])(
    "neither learns nor offers a caregiver's Safety tile (hidden: %s)",
    async hidden => {
      const { putTile, speak, stored, offered, onBoard } = await launchTalker();
      await putTile({ categoryId: 'safety', label: 'Coach Zubin', hidden });
      await speak('I was in coach zubin’s car');
      expect(stored()).toEqual([]);
      expect([...offered('Coach Zu'), ...(onBoard('Coach ', 40) ?? [])].join()).not.toContain(
        'Zubin'
      );
    }
  );

  it('counts a message once, though it is repeated and added to', async () => {
    const { host, speak, offered, suggestions } = await launchTalker();
    const text = 'I think Zubin is lying';
    await speak(text);
    await speak();
    messageOf(host).edit(draft => ({ ...draft, text: `${text}. Ask Sunniva` }));
    await speak();
    expect(offered('I th')).not.toContain(text);
    expect((await suggestions.learnedWords())?.map(({ count }) => count)).toEqual(Array(7).fill(1));
    await speak(text);
    expect(offered('I th')).toContain(text);
  });

  it('never learns what was spoken under "Don\'t remember", if it is spoken again', async () => {
    const { host, speak, stored } = await launchTalker();
    await settingsOf(host).update({ remember: false });
    await speak('bring riluzole');
    await settingsOf(host).update({ remember: true });
    messageOf(host).edit(draft => ({ ...draft, text: `${draft.text} now` }));
    await speak();
    expect(stored()).toEqual([]);
    await speak('call Sunniva');
    expect(stored()).toContain('Sunniva');
  });

  it.each(['Zubin', 'Coach Zubin'])('unlearns %s once it is put in Safety', async label => {
    const { putTile, speak, stored, offered } = await launchTalker();
    for (const text of ['Not with coach Zubin', 'Not with coach Zubin’s dog']) await speak(text);
    expect(offered('Not with coach ')).toContain('Zubin');
    await putTile({ categoryId: 'safety', label });
    expect(offered('Not with coach ').join()).not.toContain('Zubin');
    expect(stored().join()).not.toContain('coach zubin');
    expect(stored()).toContain('with coach');
  });

  it('stops offering a phrase or a sentence once one of its words is put in Safety', async () => {
    const { host, putTile, offered, speak } = await launchTalker();
    const text = 'We went to the shed';
    await phrasebookOf(host).save({ text, spokenText: text, pictureId: null });
    await speak('Meet me in the shed');
    await speak('Meet me in the shed');
    expect([...offered('We went'), ...offered('Meet me')]).toEqual(
      expect.arrayContaining([text, 'Meet me in the shed'])
    );
    await putTile({ categoryId: 'safety', label: 'shed' });
    expect([...offered('We went'), ...offered('Meet me')].join()).not.toContain('shed');
  });
});

describe('tiles', () => {
  it("gives a chip its tile's picture and spoken text, from the moment the tile is added", async () => {
    const { putTile, chips } = await launchTalker();
    await putTile({
      categoryId: 'people',
      label: 'Niamh',
      spokenText: 'Neev',
      pictureId: 'user-1',
    });
    expect(chips('tell nia')).toContainEqual(
      expect.objectContaining({ label: 'Niamh', spokenText: 'Neev', pictureId: 'user-1' })
    );
    expect(chips('two dog')).toContainEqual(
      expect.objectContaining({ label: 'dogs', spokenText: 'dogs', pictureId: 'dog' })
    );
  });

  it('says a name as its tile does inside a learned sentence', async () => {
    const { putTile, speak, chips } = await launchTalker();
    await putTile({ categoryId: 'people', label: 'Niamh', spokenText: 'Neev' });
    await speak('Please ring Niamh today');
    await speak('Please ring Niamh today');
    expect(chips('Please r').map(chip => chip.spokenText)).toContain('Please ring Neev today');
  });

  it('never suggests a hidden word, or one in a hidden category, on the board', async () => {
    const { host, device, onBoard } = await launchTalker();
    expect(onBoard('I want ')).toContain('to');
    device.sqlite.exec(`UPDATE tile SET hidden = 1 WHERE wordId = 'to';
      UPDATE category SET hidden = 1 WHERE id <> 'core'`);
    await catalogOf(host).refresh(['core']);
    await nextTask();
    const core = catalogOf(host).state.getState().tiles.core ?? [];
    const visible = core.filter(tile => !tile.hidden).map(tile => tile.label);
    expect(visible).not.toContain('to');
    for (const label of ['I want', ...visible]) {
      const suggested = onBoard(`${label} `) ?? [];
      expect(suggested).toHaveLength(4);
      expect(visible).toEqual(expect.arrayContaining(suggested));
    }
  });
});

describe('a pack that cannot be used', () => {
  it.each<[string, () => Promise<Uint8Array>]>([
    ['missing', () => Promise.reject(new Error('offline'))],
    ['empty', async () => new Uint8Array()],
    ['cut short', async () => englishPack.slice(0, 100_000)],
    ['overwritten', async () => englishPack.slice().fill(7, 50_000, 50_100)],
  ])('%s: board and learned words are offered, and the pack is tried again', async (_, broken) => {
    let read = broken;
    const { offered, speak, suggestions } = await launchTalker(deviceWithPack(), {
      packs: { read: () => read() },
    });
    await speak('bring riluzole');
    expect(suggestions.state.getState().packFailed).toBe(true);
    expect(offered('some wat')).toContain('water');
    expect(offered('some ril')).toContain('riluzole');
    expect(offered('the parliam')).not.toContain('parliament');

    read = async () => englishPack;
    await suggestions.load();
    expect(suggestions.state.getState().packFailed).toBe(false);
    expect(offered('the parliam').join()).toMatch(/parliament/i);
  });
});
