import { describe, expect, it } from 'vitest';
import { messageOf, splice, talkOf } from '../../message';
import { selectionOf } from '../../selection';
import { settingsOf } from '../../settings';
import { speechOf } from '../../speech';
import { accessOf } from '../access';
import { launchWithScreen, pass } from '../test/screen';
import { startScanner } from './scanner';

async function scanning(settings = {}, rows?: string[]) {
  const app = await launchWithScreen(rows);
  await accessOf(app.host).update({ inputMode: 'switch', scanSpeedMs: 1000, ...settings });
  const { press, stop } = startScanner(app.host);
  await pass(150);

  async function watch(steps: number) {
    const seen = [app.lit()];
    await pass(500);
    while (seen.length < steps) seen.push(await pass(1000).then(app.lit));
    return seen;
  }

  async function choose(label: string) {
    for (const before = app.selected.length; app.selected.length === before;) {
      await pass(250);
      if (app.lit().split(' ').includes(label)) press('space');
    }
  }

  const write = (text: string) => messageOf(app.host).edit(draft => splice(draft, 0, 0, text));
  return { ...app, press, stop, watch, choose, write };
}

const EDITING = ['Save +Backspace "Speak', '#yes #no', 'Copy ^Share'];

describe('switch scanning', () => {
  it('goes round the rows, with Emergency in every loop', async () => {
    const loop = [
      'I more',
      'yes no stop',
      'Board Keyboard',
      'Emergency',
      'Clear Save Speak',
      'want go',
    ];
    expect(await (await scanning()).watch(12)).toEqual([...loop, ...loop]);
  });

  it('makes the first step longer', async () => {
    const { lit } = await scanning();
    await pass(1499);
    expect(lit()).toBe('I more');
    await pass(1);
    expect(lit()).toBe('yes no stop');
  });

  it('skips a gap, and leaves a row after two idle passes', async () => {
    const { press, watch } = await scanning();
    press('enter');
    expect(await watch(6)).toEqual(['I', 'more', 'I', 'more', 'I more', 'yes no stop']);
  });

  it.each([
    { apart: 80, debounceMs: 0 },
    { apart: 400, debounceMs: 500 },
  ])('only enters the row on two presses $apart ms apart', async ({ apart, debounceMs }) => {
    const { host, press, lit, selected } = await scanning();
    await settingsOf(host).update({ debounceMs });
    press('space');
    await pass(apart);
    press('space');
    expect([lit(), selected]).toEqual(['I', []]);
  });

  it('waits while the message is spoken, and a press stops the speech', async () => {
    const { host, actions, voices, press, choose, write, lit, selected } = await scanning();
    write('This takes a good while to say. '.repeat(4));
    actions.Speak = talkOf(host).speakOrStop;
    await choose('Speak');
    await pass(4000);
    expect(lit()).toBe('');
    press('space');
    await pass(200);
    expect([lit(), selected]).toEqual(['I more', ['Speak']]);
    await pass(10_000);
    expect(voices.log).toMatchObject([{ finished: false }]);
  });

  it('lets an emergency message finish, however often the switch is pressed', async () => {
    const { host, actions, voices, press, choose, selected } = await scanning();
    actions.stop = () =>
      speechOf(host).say('I cannot breathe, please call an ambulance', 'emergency');
    await choose('stop');
    await pass(250);
    press('space');
    await pass(10_000);
    expect(voices.log).toMatchObject([{ finished: true }]);
    expect(selected).toEqual(['stop']);
  });

  it('begins again at the chips after a word, and at the tiles after anything else', async () => {
    const { actions, choose, write, lit } = await scanning();
    actions.no = () => write('no');
    await choose('no');
    expect(await pass(200).then(lit)).toBe('want go');
    await choose('Save');
    expect(await pass(200).then(lit)).toBe('I more');
  });

  it('offers Backspace again for one step, and then begins as usual', async () => {
    const { choose, press, watch, selected } = await scanning({}, EDITING);
    await choose('Backspace');
    await pass(1000);
    press('space');
    await pass(150);
    expect(await watch(2)).toEqual(['Backspace', 'yes no']);
    expect(selected).toEqual(['Backspace', 'Backspace']);
  });

  it("comes back to the message's buttons once it has been spoken", async () => {
    const { host, actions, choose, write, lit, watch } = await scanning({}, EDITING);
    write('Good morning');
    actions.Speak = talkOf(host).speakOrStop;
    await choose('Speak');
    while (!lit()) await pass(50);
    expect(await watch(2)).toEqual(['Save Backspace Speak', 'yes no']);
  });

  it('passes over what only a touch could close again', async () => {
    const { watch } = await scanning({}, EDITING);
    expect(await watch(3)).toEqual(['yes no', 'Copy', 'Save Backspace Speak']);
  });

  it('begins a question at Cancel', async () => {
    const { watch } = await scanning({}, ['Dial', '-Cancel']);
    expect(await watch(2)).toEqual(['Cancel', 'Dial']);
  });

  it('holds the chips still only while it is among them', async () => {
    const { host, press, stop } = await scanning({ twoSwitches: true });
    const isHeld = () => selectionOf(host).state.getState().chipsHeld;
    const held = [];
    for (const key of ['space', 'space', 'space', 'space', 'space', 'enter'] as const) {
      press(key);
      held.push(await pass(250).then(isHeld));
    }
    stop();
    expect([...held, isHeld()]).toEqual([false, false, false, false, true, true, false]);
  });

  it('with two switches, moves only when stepped', async () => {
    const { press, selected } = await scanning({ twoSwitches: true });
    for (const key of ['space', 'enter', 'space', 'enter'] as const) {
      await pass(7000);
      press(key);
    }
    expect(selected).toEqual(['no']);
  });

  it('moves to a dialog that opens by itself, whose buttons take one press', async () => {
    const { press, erase, draw, lit, selected } = await scanning();
    press('space');
    await pass(300);
    erase();
    draw(['Keep', 'Cancel']);
    press('space');
    expect([lit(), selected]).toEqual(['Keep', []]);
    await pass(300);
    press('space');
    expect(selected).toEqual(['Keep']);
  });

  it('keeps its place when other controls come and go', async () => {
    const { press, draw, selected } = await scanning();
    press('space');
    await pass(1600);
    draw(['_', '_', '_ #new']);
    press('space');
    expect(selected).toEqual(['more']);
  });
});
