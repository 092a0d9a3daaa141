import type { Field } from './controls';

export interface Batch {
  seed: number;
  /** The number of its first action, which makes each stamp unique. */
  from: number;
  count: number;
}

declare global {
  var randomUser: {
    pick<Item>(items: readonly Item[]): Item | undefined;
    /** Carries on past a problem, so that one long run finds them all. */
    act(batch: Batch): Promise<{ problems: string[]; headings: string[] }>;
  };
}

/** Runs in the page, since a round trip for each action would take ten times as long. */
export function installRandomUser(oddTexts: string[]) {
  const CONTROLS =
    '[role=main] :is([role=button], [role=checkbox], [role=radio], [role=switch], input, textarea)';
  const LINKS = ':is([role=navigation], [role=banner]) [role=button]';
  const KEYS = [' ', 'Enter', 'Escape', 'Backspace', 'ArrowLeft', 'ArrowDown', 'a'];
  const { press, brush } = hand;
  const GESTURES = [...Array(18).fill(press), ...Array(6).fill(brush), ...Object.values(hand)];
  const trail: string[] = [];
  let state = 1;

  // Pauses are skipped and not waited for, or a debounce would swallow most selections.
  const realNow = performance.now.bind(performance);
  let skippedMs = 0;
  performance.now = () => realNow() + skippedMs;

  const random = () => (state = (Math.imul(state, 1664525) + 1013904223) >>> 0) / 2 ** 32;
  const pick = <Item>(items: readonly Item[]) => items[Math.floor(random() * items.length)];
  const isField = (control: HTMLElement): control is Field => control.matches('input, textarea');

  /** Eighty tiles count as a few choices, so that the buttons beside them get their turn. */
  function pickControl() {
    const kindOf = (control: HTMLElement) =>
      control.dataset.testid ?? (control.role === 'radio' ? 'radio' : control.ariaLabel);
    const kinds = [...Map.groupBy(controls.all(CONTROLS), kindOf).values()];
    return pick(pick(kinds.flatMap(kind => kind.slice(0, 4).map(() => kind))) ?? []);
  }

  function choose() {
    const roll = random();
    if (roll < 0.03) return pick(controls.all(LINKS));
    if (roll < 0.06) return controls.named('caregiver');
    const fields = controls.all<Field>('[aria-invalid]');
    if (fields.length === 0 || roll < 0.6) return pickControl();
    const wanting = fields.filter(field => field.ariaInvalid === 'true');
    return pick(wanting) ?? (roll < 0.8 ? pick(fields) : controls.named('save'));
  }

  function type(field: Field, stamp: string) {
    const odd = pick(oddTexts) ?? '';
    const text = pick([odd, field.value + odd, `${stamp} ${odd}`, `${odd} ${stamp}`]) ?? '';
    trail.push(`${field.ariaLabel} ← ${JSON.stringify(text.slice(0, 60))}`);
    ledger.noteOpenForm();
    controls.fill(field, text);
  }

  function pressKey() {
    const key = pick(KEYS);
    trail.push(`key "${key}"`);
    for (const name of ['keydown', 'keyup'])
      document.body.dispatchEvent(new KeyboardEvent(name, { key, bubbles: true }));
  }

  async function workControl(number: number) {
    const control = choose() ?? pick(controls.all(LINKS));
    if (!control || random() < 0.02) pressKey();
    else if (isField(control)) type(control, `zq${number}qz`);
    else {
      const gesture = pick(GESTURES);
      trail.push(`${gesture.name} ${control.ariaLabel?.slice(0, 60)}`);
      await ledger.select(control, gesture);
    }
  }

  async function actOnce(number: number) {
    skippedMs += random() * 1000;
    if (random() < 0.01) {
      trail.push('another app');
      ledger.noteLock();
      pinPad.leaveApp();
    } else if (pinPad.isShowing() && random() < 0.5) {
      trail.push('the PIN');
      await pinPad.enter();
    } else await workControl(number);
    await controls.drawn();
    await pinPad.audit();
    if (controls.shows('crashed')) throw new Error('The crash screen is showing');
    if (controls.shows('unopened')) throw new Error('The app has given up its database');
  }

  globalThis.randomUser = {
    pick,
    async act({ seed, from, count }) {
      const headings = new Set<string>();
      const problems = new Map<string, string>();
      state = seed;
      for (let number = from; number < from + count; number++) {
        await actOnce(number).catch(({ message }: Error) => {
          const account = `${message}. Up to action ${number}: ${trail.slice(-20).join(' · ')}`;
          if (!problems.has(message)) problems.set(message, account);
        });
        if (document.querySelector('body [lang=en] [role=main]'))
          headings.add(controls.all('[role=heading]')[0]?.textContent ?? '');
      }
      return { problems: [...problems.values()], headings: [...headings] };
    },
  };
}
