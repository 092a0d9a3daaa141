import { createStore, type StoreApi } from 'zustand';

const FRAME_MS = 16;
/** Each frame scrolls this share of how far the row has been pushed into the list's edge. */
const SCROLL_RATE = 0.25;

/** A scrolling list whose rows are all one height. */
interface DragList {
  measure(): { count: number; rowHeight: number; height: number; offset: number };
  scrollTo(offset: number): void;
  move(from: number, to: number): void;
}

interface Lifted {
  from: number;
  to: number;
  /** Of the lifted row, from the top of the visible list. */
  top: number;
  /** Of the gap that it would drop into. */
  gapTop: number;
}

export interface Drag {
  state: StoreApi<{ lifted: Lifted | null }>;
  /** `y` is the pointer's, on the screen. */
  lift(index: number, y: number): void;
  follow(y: number): void;
  release(drop: boolean): void;
}

const clamp = (value: number, max: number): number => Math.max(0, Math.min(value, max));

/** Carries one row over a list, and scrolls the list while the row is held at its edge. */
export function createDrag(list: DragList): Drag {
  const state: Drag['state'] = createStore<{ lifted: Lifted | null }>(() => ({ lifted: null }));
  /** `scrolledTo` runs ahead of the list's own offset, which is reported a few frames late. */
  let held: { from: number; grip: number; top: number; scrolledTo?: number } | undefined;
  let timer: ReturnType<typeof setInterval> | undefined;

  function show(): void {
    if (!held) return;
    const { count, rowHeight, height, offset } = list.measure();
    const top = clamp(held.top, height - rowHeight);
    const to = clamp(Math.round((top + offset) / rowHeight), count - 1);
    const gapTop = (to > held.from ? to + 1 : to) * rowHeight - offset;
    state.setState({ lifted: { from: held.from, to, top, gapTop } });
  }

  function scrollAtEdge(): void {
    if (!held) return;
    const { count, rowHeight, height, offset } = list.measure();
    const push = held.top - clamp(held.top, height - rowHeight);
    const end = count * rowHeight - height;
    held.scrolledTo =
      push === 0 ? undefined : clamp((held.scrolledTo ?? offset) + push * SCROLL_RATE, end);
    if (held.scrolledTo !== undefined) list.scrollTo(held.scrolledTo);
    show();
  }

  return {
    state,
    lift(from, y) {
      const { rowHeight, offset } = list.measure();
      const top = from * rowHeight - offset;
      held = { from, top, grip: y - top };
      timer ??= setInterval(scrollAtEdge, FRAME_MS);
      show();
    },
    follow(y) {
      if (held) held.top = y - held.grip;
      show();
    },
    release(drop) {
      const { lifted } = state.getState();
      clearInterval(timer);
      held = timer = undefined;
      state.setState({ lifted: null });
      if (drop && lifted && lifted.to !== lifted.from) list.move(lifted.from, lifted.to);
    },
  };
}
