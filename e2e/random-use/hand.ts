export type Gesture = (control: HTMLElement) => void;

declare global {
  var hand: Record<'press' | 'brush' | 'slide' | 'lean' | 'interrupt' | 'click', Gesture>;
}

/** Runs in the page, and sends a control the events that a browser makes of each kind of touch. */
export function installHand() {
  const down = new Map<number, Touch>();
  let nextId = 0;

  /** False if the app has prevented the browser's own response. */
  function send(type: string, touch: Touch) {
    if (type === 'touchstart' || type === 'touchmove') down.set(touch.identifier, touch);
    else down.delete(touch.identifier);
    const lists = { touches: [...down.values()], changedTouches: [touch] };
    return touch.target.dispatchEvent(
      new TouchEvent(type, { ...lists, bubbles: true, cancelable: type !== 'touchcancel' })
    );
  }

  const touchAt = (identifier: number, target: EventTarget, x: number, y: number) =>
    new Touch({ identifier, target, clientX: x, clientY: y, pageX: x, pageY: y });

  function putDown(control: HTMLElement) {
    const { x, y, width, height } = control.getBoundingClientRect();
    const touch = touchAt(nextId++, control, x + width / 2, y + height / 2);
    send('touchstart', touch);
    return touch;
  }

  function lift(touch: Touch) {
    if (send('touchend', touch)) (touch.target as HTMLElement).click();
  }

  /** Runs out the timers that the touch starts, so that a hold takes no time. */
  function putDownAndHold(control: HTMLElement) {
    const { setTimeout } = window;
    const due: (() => void)[] = [];
    Object.assign(window, { setTimeout: (callback: () => void) => -due.push(callback) });
    const touch = putDown(control);
    Object.assign(window, { setTimeout });
    due.forEach(callback => callback());
    return touch;
  }

  globalThis.hand = {
    press: control => lift(putDownAndHold(control)),
    brush: control => lift(putDown(control)),
    slide(control) {
      const { identifier, pageX, pageY } = putDown(control);
      const by = randomUser.pick([-200, -25, 25, 200]) ?? 0;
      const moved = touchAt(identifier, control, pageX + by, pageY + by);
      send('touchmove', moved);
      send('touchend', moved);
    },
    lean(control) {
      const palm = putDown(randomUser.pick(controls.all('[role=main] [role=button]')) ?? control);
      send('touchend', putDownAndHold(control));
      send('touchend', palm);
    },
    interrupt: control => send('touchcancel', putDown(control)),
    // As a keyboard or a screen reader does.
    click: control => control.click(),
  };
}
