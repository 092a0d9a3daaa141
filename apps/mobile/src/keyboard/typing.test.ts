import { beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { catalogOf, visibleWords } from '../catalog';
import { messageOf, talkOf } from '../message';
import { noticesOf } from '../notices';
import { phrasebookOf } from '../phrasebook';
import { speechOf } from '../speech';
import { launchTalker, nextTask } from '../suggestions/test/talker';
import { typedOverOf } from './typedOver';
import { typingOf } from './typing';

let talker: Awaited<ReturnType<typeof launchTalker>>;
const typing = () => typingOf(talker.host);
const draft = () => messageOf(talker.host).state.getState().draft;
const before = () => draft().text.slice(0, draft().caret);
const said = () => talker.device.voices.log.map(entry => entry.text);
const chip = (label: string) =>
  talker.chips(before()).find(offer => offer.label === label) ??
  expect.unreachable(`"${before()}" offers ${talker.offered(before()).join()}`);

/** Presses keys. `[word]` is a chip, and ⇧ ⌫ ← → are those keys. */
function press(keys: string) {
  for (const [key, label] of keys.matchAll(/\[(.+?)\]|./gu)) {
    speechOf(talker.host).stop();
    if (label) typing().choose(chip(label));
    else if (key === '⇧') typing().pressShift();
    else if (key === '⌫') typing().backspace();
    else if ('←→'.includes(key)) typing().moveCaret(key === '→');
    else typing().press(key);
  }
}

const fieldHolds = (text: string, ruled: 'all' | 'marks' | 'none' = 'all') =>
  typing().takeChange({ text, caret: text.length, ruled });

function tap(label: string) {
  const tile = visibleWords(catalogOf(talker.host).state.getState()).find(
    word => word.label === label
  );
  talkOf(talker.host).addTile(tile ?? expect.unreachable());
}

beforeAll(async () => {
  talker = await launchTalker();
  await talker.putTile({ categoryId: 'people', label: 'Niamh', spokenText: 'Neev' });
});

beforeEach(() => {
  messageOf(talker.host).clear();
  typing().reset();
  talker.device.voices.log.length = 0;
});

describe('keys and chips', () => {
  it.each([
    ['tak.żona', 'Tak. Żona'],
    ['tak. żona', 'Tak. Żona'],
    ["yes,and i know i'm late!so do i.", "Yes, and I know I'm late! So do I."],
    ['it is in', 'It is in'],
    ['see dr.lee at 3.30 p.m. today', 'See dr. lee at 3.30 p.m. today'],
    ['soon, i.e. now', 'Soon, i.e. now'],
    ['see example.com or jo@mail.net', 'See example.com or jo@mail.net'],
    ['mail jo.ann.lee@my.mail.net', 'Mail jo.ann.lee@my.mail.net'],
    ['write to me. jo@mail.net', 'Write to me. Jo@mail.net'],
    ['see bbc.in/news', 'See bbc.in/news'],
    ['hi. edu is here', 'Hi. Edu is here'],
    ['at 3 p.m. tomo[tomorrow]', 'At 3 p.m. tomorrow '],
    ['thank 🙂[you]', 'Thank 🙂 you '],
    ['are you rea[ready]?', 'Are you ready?'],
    ['are you rea[ready] now', 'Are you ready now'],
    ['are you rea[ready] ?', 'Are you ready ?'],
    ["my sist[sister]'s", "My sister's"],
    ['no.[I]', 'No. I '],
    ["i don’[don't]", "I don't "],
    ["i dont[don't]", "I don't "],
    ['i dont becuz teh ', 'I dont becuz teh '],
    ['some wa now←←←←[water],', 'Some water, now'],
    ['some wa?←[water]', 'Some water?'],
    ['hi ⇧sam ⇧⇧ok⇧ then', 'Hi Sam OK then'],
    ['⇧⇧⇧i⇧pad', 'iPad'],
    ['ct←a→s⌫', 'Cat'],
    ['yes,2 more.1,250 in all', 'Yes, 2 more. 1,250 in all'],
    ['mail jo.99@mail.net', 'Mail jo.99@mail.net'],
    ["i don't.take 2.5mg.say (no).why", "I don't. Take 2.5mg. Say (no). Why"],
    ['some watr now←←←←←[water]', 'Some water now'],
    ['some wqter←←←⌫a[water]', 'Some water '],
    ['some now←←←wa[water]', 'Some water now'],
    ['somenow←←← wa[water]', 'Some water now'],
    ['some wa[water]⌫s', 'Some waters'],
    ['some wa[water]⌫⌫', 'Some wa'],
    ['some wa[water]⌫⌫⌫', 'Some w'],
    ['some wa[water]a⌫⌫⌫', 'Some wate'],
  ])('%s gives %j', (keys, text) => {
    press(keys);
    expect(draft().text).toBe(text);
  });

  it('echoes each word once, as it ends', () => {
    press('take 3.5 of my wat[water], please. ');
    expect(said()).toEqual(['Take', '3.5', 'of', 'my', 'water', 'please']);
  });

  it('echoes a number that ends a sentence', () => {
    press('take 3.then ');
    expect(said()).toEqual(['Take', '3.', 'Then']);
  });

  it('begins a new message on the letters', () => {
    typing().showPage(0);
    press('42');
    messageOf(talker.host).clear();
    expect(typing().state.getState().page).toBe(null);
  });

  it('inserts and says a chip that was pressed just as the chips changed', () => {
    press('some wa');
    const water = chip('water');
    press('s');
    typing().choose(water);
    expect(draft().text).toBe('Some water ');
    expect(said().at(-1)).toBe('water');
  });

  it('keeps the words that were typed while a finger rested on a chip', () => {
    press('some wa');
    const water = chip('water');
    press('ffles and');
    typing().choose(water);
    expect(draft().text).toBe('Some waffles and water ');
  });

  it("takes back a tile's space, and keeps its spoken text", async () => {
    tap('Niamh');
    press('?');
    await talker.speak();
    expect([draft().text, said().at(-1)]).toEqual(['Niamh?', 'Neev?']);
  });

  it.each(['could you pl', 'cypmmp'])(
    'offers a saved phrase for %j among three chips',
    async keys => {
      const text = 'Could you please move my pillow';
      await phrasebookOf(talker.host).save({ text, spokenText: text, pictureId: null });
      await nextTask();
      const { suggester } = talker.suggestions.state.getState();
      const rows = [...keys].map(key => {
        press(key);
        return suggester?.forTyping(before(), { count: 3 });
      });
      typing().choose(rows.at(-1)?.find(offer => offer?.label === text) ?? expect.unreachable());
      expect(draft().text).toBe(`${text} `);
    }
  );

  it('never offers a typo that was deleted', async () => {
    press('bring rilqq ⌫⌫⌫uzole');
    await talker.speak();
    expect(talker.offered('bring ril')).toContain('riluzole');
    expect(talker.stored().join()).not.toContain('rilq');
  });
});

describe('the field', () => {
  it.each(['👨‍👩‍👧‍👦', '🇮🇪', '👍🏽', 'e\u0301', '1️⃣', '한', '\r\n'])(
    'steps over and erases %j whole',
    character => {
      fieldHolds(`a${character}${character}b`);
      press('←←⌫→');
      expect([draft().text, before()]).toEqual([`a${character}b`, `a${character}`]);
    }
  );

  it('takes a paste as it is', () => {
    const text = 'i said 你好 ,مرحبا\n\nthen 👋🏿 . bye';
    fieldHolds(text);
    expect(draft().text).toBe(text);
  });

  it('refuses a 1 MB paste with a notice, and keeps the message and its caret', () => {
    press('keep←');
    fieldHolds(`Kee${'word '.repeat(200_000)}p`);
    expect(draft().text).toBe('Keep');
    expect(typing().state.getState().placement).toEqual({ start: 3, end: 3 });
    expect(noticesOf(talker.host).state.getState().notice?.key).toBe('message.full');
  });

  it('leaves the text and the caret of a composition alone', () => {
    for (const text of ['n', 'ni', 'ni ', 'ni h', '你好']) {
      fieldHolds(text, 'none');
      expect([draft().text, typing().state.getState().placement]).toEqual([text, undefined]);
    }
    expect(said()).toEqual([]);
  });

  it("loses no letter when the system keyboard takes back a chip's space itself", () => {
    press('some wa[water]');
    fieldHolds('Some water,', 'marks');
    expect(draft().text).toBe('Some water,');
  });

  it('undoes typing over a selection, but leaves a later cut to the browser', () => {
    press('one two');
    typing().takeSelection({ start: 0, end: 7 });
    fieldHolds('x');
    typedOverOf(talker.host).undo();
    expect(draft().text).toBe('One two');
    fieldHolds('One ');
    expect(typedOverOf(talker.host).undo()).toBe(false);
  });

  it('types over selected text', () => {
    press('one two three');
    typing().takeSelection({ start: 4, end: 7 });
    press('2');
    expect(draft().text).toBe('One 2 three');
  });
});
