import type { Labels } from './words';

export type Field = HTMLInputElement | HTMLTextAreaElement;

declare global {
  var controls: {
    /** What matches and can be reached: not hidden, covered or disabled. */
    all<Found extends HTMLElement = HTMLElement>(selector: string): Found[];
    is(element: Element, label: keyof Labels): boolean;
    named(label: keyof Labels): HTMLElement | undefined;
    shows(label: keyof Labels): boolean;
    fill(field: Field, text: string): void;
    /** Waits for React to draw what has changed. */
    drawn(): Promise<void>;
  };
}

/** Runs in the page, and finds and works controls in any of the app's languages. */
export function installControls(labels: Labels) {
  const OUT_OF_REACH = '[inert], [aria-hidden=true], [aria-disabled=true]';
  const nextTask = () =>
    new Promise(resolve => {
      const { port1, port2 } = new MessageChannel();
      port1.onmessage = () => resolve(port1.close());
      port2.postMessage(null);
    });

  globalThis.controls = {
    all: <Found extends HTMLElement>(selector: string) =>
      [...document.querySelectorAll<Found>(selector)].filter(
        found => !found.closest(OUT_OF_REACH) && found.checkVisibility({ visibilityProperty: true })
      ),
    is: (element, label) => labels[label].includes(element.ariaLabel ?? ''),
    named: label => controls.all('[role=button]').findLast(found => controls.is(found, label)),
    shows(label) {
      const shown = document.body.textContent;
      return labels[label].some(text => shown.includes(text));
    },
    fill(field, text) {
      field.focus();
      // React ignores a value that is set through the element's own property.
      Reflect.set(Object.getPrototypeOf(field), 'value', text, field);
      field.dispatchEvent(new InputEvent('input', { bubbles: true, inputType: 'insertText' }));
    },
    async drawn() {
      for (let tasks = 0; tasks < 3; tasks++) await nextTask();
    },
  };
}
