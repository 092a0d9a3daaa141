import type { GestureResponderEvent, PointerEvent, ViewProps } from 'react-native';
import { defineService } from '../host';
import { pressesOf } from './presses';
import { selectionOf } from './selection';
import type { Point, Target } from './target';

const MOUSE = 'mouse';

interface PointerEvents {
  /** For the view round the whole app, which follows every finger wherever it began. */
  surface: ViewProps;
  forTarget(target: Target): ViewProps;
  /** Follows the mouse, which is null once it has left the window. One listener at a time. */
  followMouse(listener: ((point: Point | null) => void) | undefined): void;
  /** When the screen, the mouse or a key was last used. */
  lastUsedAt(): number;
}

const pointOf = ({ pageX, pageY }: { pageX: number; pageY: number }): Point => ({
  x: pageX,
  y: pageY,
});

const changedTouches = (event: GestureResponderEvent): GestureResponderEvent['nativeEvent'][] =>
  Array.from(event.nativeEvent.changedTouches);

const isMouse = (event: PointerEvent): boolean => event.nativeEvent.pointerType === MOUSE;

/** Reads touch, mouse, keyboard and screen-reader events as presses and selections. */
export const pointerEventsOf = defineService<PointerEvents>(host => {
  const selection = selectionOf(host);
  const presses = pressesOf(host);
  /** The control that the touch now bubbling up to the surface began on. */
  let touched: Target | undefined;
  /** A mouse's click carries the time of its release, and that press has already been handled. */
  let mouseReleasedAt: number | undefined;
  let onMouse: ((point: Point | null) => void) | undefined;
  let usedAt = -Infinity;
  const noteUse = (): void => void (usedAt = host.clock.elapsed());

  function activate(target: Target): void {
    if (target.isActive()) selection.select(target.action());
  }

  return {
    followMouse: listener => void (onMouse = listener),
    lastUsedAt: () => usedAt,
    surface: {
      onKeyDownCapture: noteUse,
      onTouchStart(event) {
        noteUse();
        // Android sends every finger to the first view touched, so later ones go by position.
        const isOnlyTouch = event.nativeEvent.touches.length === 1;
        for (const touch of changedTouches(event)) {
          const target = isOnlyTouch ? touched : selection.targetAt(pointOf(touch));
          if (target?.isActive()) presses.begin(touch.identifier, target, pointOf(touch));
        }
        touched = undefined;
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
      onTouchEnd(event) {
        // Stops a browser from following the touch with a click.
        if (event.cancelable) event.preventDefault();
      },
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
