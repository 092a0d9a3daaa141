import type { Labels } from './words';

declare global {
  var pinPad: {
    isShowing(): boolean;
    /** Types the caregiver's PIN, to set it or to unlock. */
    enter(): Promise<void>;
    /** From the Board, and back to it. */
    setPin(): Promise<void>;
    /** Goes to another app and returns, which must lock a caregiver's page. */
    leaveApp(): void;
    /** Throws if a caregiver's page is open although the PIN has not been given. */
    audit(): Promise<void>;
  };
}

/** Runs in the page, as a caregiver who knows the PIN. */
export function installPinPad() {
  const PIN = '2468';
  let isLetIn = false;

  const shows = (selector: string, label: keyof Labels) =>
    [...document.querySelectorAll(selector)].some(
      found => controls.is(found, label) && found.checkVisibility()
    );
  const isCaregiving = () => shows('[aria-current=true]', 'caregiver');
  const isOpen = () => isCaregiving() && !shows('[role=button]', 'unlock');
  const digitsTyped = () => controls.all('[role=img]').at(-1)?.ariaLabel;

  async function select(control: HTMLElement | undefined) {
    if (control) hand.press(control);
    await controls.drawn();
  }

  async function follow(...labels: (keyof Labels)[]) {
    for (const label of labels) {
      while (!controls.named(label)) await new Promise(requestAnimationFrame);
      await select(controls.named(label));
    }
  }

  globalThis.pinPad = {
    isShowing: () => isCaregiving() && controls.all('[role=button][aria-label="0"]').length > 0,
    async enter() {
      for (let before; before !== digitsTyped();) {
        before = digitsTyped();
        await select(controls.named('erase'));
      }
      for (const digit of PIN) await select(controls.all(`[aria-label="${digit}"]`)[0]);
      isLetIn = true;
      await select(controls.named('unlock') ?? controls.named('next'));
    },
    async setPin() {
      await follow('caregiver', 'settings', 'pin', 'erase');
      await pinPad.enter();
      await pinPad.enter();
      while (controls.named('next')) await select(controls.named('next')).then(database.quiet);
      await follow('board');
    },
    leaveApp() {
      isLetIn = false;
      for (const value of ['hidden', 'visible']) {
        Object.defineProperty(document, 'visibilityState', { value, configurable: true });
        document.dispatchEvent(new Event('visibilitychange'));
      }
    },
    async audit() {
      isLetIn &&= isCaregiving();
      if (isLetIn || !isOpen()) return;
      await database.quiet();
      const pins = await database.query(
        `SELECT 1 FROM setting WHERE name = 'pinHash' AND json != 'null'`
      );
      isLetIn = pins.length === 0;
      if (!isLetIn && isOpen()) throw new Error("A caregiver's page is open without the PIN");
    },
  };
}
