import type { GestureResponderEvent, PointerEvent, ViewProps } from 'react-native';
import { defineService } from '../host';
import { pressesOf } from './presses';
import { selectionOf } from './selection';
import { nearestKey, type Point, type Target } from './target';

const MOUSE = 'mouse';

interface PointerEvents {
  /** For the view round the whole app, which follows every finger wherever it began. */
  surface: ViewProps;
  forTarget(target: Target): ViewProps;
  keyBed: ViewProps;
  /** Follows the mouse, which is null once it has left the window. One listener at a time. */
  followMouse(listener: ((point: Point | null) => void) | undefined): void;
  /** Hears of a touch, a mouse move or typing, but not of a switch. Returns a function that stops. */
  onUse(listener: () => void): () => void;
}

const pointOf = ({ pageX, pageY }: { pageX: number; pageY: number }): Point => ({
  x: pageX,
  y: pageY,
});

const changedTouches = (event: GestureResponderEvent): GestureResponderEvent['nativeEvent'][] =>
  Array.from(event.nativeEvent.changedTouches);

const isMouse = (event: PointerEvent): boolean => event.nativeEvent.pointerType === MOUSE;

/** Stops a browser from following a touch with a click. */
function preventClick(event: GestureResponderEvent): void {
  if (event.cancelable) event.preventDefault();
}

/** Reads touch, mouse, keyboard and screen-reader events as presses and selections. */
export const pointerEventsOf = defineService<PointerEvents>(host => {
  const selection = selectionOf(host);
  const presses = pressesOf(host);
  /** The control that the touch now bubbling up to the surface began on. */
  let touched: Target | undefined;
  let isOnKeyBed = false;
  /** A mouse's click carries the time of its release, and that press has already been handled. */
  let mouseReleasedAt: number | undefined;
  let onMouse: ((point: Point | null) => void) | undefined;
  let lastTyped = '';
  const listeners = new Set<() => void>();
  const noteUse = (): void => listeners.forEach(listener => listener());

  function noteKey({ key }: { key: string }): void {
    if (key !== ' ' && key !== 'Enter') noteUse();
  }

  function activate(target: Target): void {
    if (target.isActive()) selection.select(target.action());
  }

  return {
    followMouse: listener => void (onMouse = listener),
    onUse(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    keyBed: { onTouchStart: () => void (isOnKeyBed = true), onTouchEnd: preventClick },
    surface: {
      // A browser reports keys, and a phone what they leave in a field.
      onKeyDownCapture: noteKey,
      onKeyUpCapture: noteKey,
      onChangeCapture({ nativeEvent: { text = '' } }) {
        const typed = text.replace(/\s/g, '');
        if (typed !== lastTyped) noteUse();
        lastTyped = typed;
      },
      onTouchStart(event) {
        noteUse();
        // Android sends every finger to the first view touched, so later ones go by position.
        const isOnlyTouch = event.nativeEvent.touches.length === 1;
        for (const touch of changedTouches(event)) {
          const point = pointOf(touch);
          const hit = isOnlyTouch ? touched : selection.targetAt(point);
          const target = !hit && isOnKeyBed ? nearestKey(selection.activeTargets(), point) : hit;
          if (target?.isActive()) presses.begin(touch.identifier, target, point);
        }
        touched = undefined;
        isOnKeyBed = false;
      },
      onTouchMove: event =>
        changedTouches(event).forEach(touch => presses.move(touch.identifier, pointOf(touch))),
      onTouchEnd: event => changedTouches(event).forEach(touch => presses.end(touch.identifier)),
      onTouchCancel: event =>
        changedTouches(event).forEach(touch => presses.cancel(touch.identifier)),
      onPointerMove(event) {
        if (!isMouse(event)) return;
        noteUse();
        presses.move(MOUSE, pointOf(event.nativeEvent));
        onMouse?.(pointOf(event.nativeEvent));
      },
      onPointerLeave(event) {
        if (!isMouse(event)) return;
        // A release outside the window is never reported here.
        presses.cancel(MOUSE);
        onMouse?.(null);
      },
      onPointerUp(event) {
        if (!isMouse(event)) return;
        mouseReleasedAt = event.timeStamp;
        presses.end(MOUSE);
      },
    },
    forTarget: target => ({
      onTouchStart: () => void (touched = target),
      onTouchEnd: preventClick,
      onPointerDown(event) {
        if (!isMouse(event) || event.nativeEvent.button !== 0 || !target.isActive()) return;
        presses.begin(MOUSE, target, pointOf(event.nativeEvent));
      },
      onClick(event) {
        // A phone marks the clicks that it makes from touches; the rest are keys or TalkBack.
        const followsTouch = Object.hasOwn(event.nativeEvent, 'pointerType');
        if (!followsTouch && event.timeStamp !== mouseReleasedAt) activate(target);
      },
      onAccessibilityTap: () => activate(target),
    }),
  };
});
