import { createStore, type StoreApi } from 'zustand';
import { defineService } from '../host';
import { settingsOf } from '../settings';
import { contains, type Point, type Rect, type Target } from './target';

/** A hold or a dwell that is under way. */
interface Progress {
  rect: Rect;
  startedAt: number;
  durationMs: number;
}

interface SelectionState {
  progress: Progress | null;
  /** A scan is among the chips, so they must not change by themselves. */
  chipsHeld: boolean;
}

export interface Selection {
  state: StoreApi<SelectionState>;
  register(target: Target): () => void;
  activeTargets(): Target[];
  targetAt(point: Point): Target | undefined;
  /** Runs a control's action, unless it comes too soon after the last. Returns whether it ran. */
  select(action: () => void): boolean;
  /** Hears of each selection, however it was made. Returns a function that stops listening. */
  onSelect(listener: () => void): () => void;
  /** Fills a ring on the target, then calls `onFull`. Returns a function that abandons it. */
  countDown(target: Target, durationMs: number, onFull: () => void): () => void;
}

/** Where every way of selecting ends: the controls on screen, debounce and haptics. */
export const selectionOf = defineService<Selection>(host => {
  const settings = settingsOf(host).state;
  const state = createStore<SelectionState>(() => ({ progress: null, chipsHeld: false }));
  const listeners = new Set<() => void>();
  const targets = new Set<Target>();
  let lastSelectedAt = -Infinity;

  const activeTargets = (): Target[] => [...targets].filter(target => target.isActive());

  return {
    state,
    activeTargets,
    register(target) {
      targets.add(target);
      return () => targets.delete(target);
    },
    targetAt: point => activeTargets().find(target => contains(target.measure(), point)),
    select(action) {
      const { debounceMs, haptics } = settings.getState();
      const now = host.clock.elapsed();
      if (now - lastSelectedAt < debounceMs) return false;
      lastSelectedAt = now;
      action();
      if (haptics) host.hapticTap();
      listeners.forEach(listener => listener());
      return true;
    },
    onSelect(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    countDown(target, durationMs, onFull) {
      const rect = target.measure();
      const progress = rect ? { rect, durationMs, startedAt: host.clock.elapsed() } : null;
      const finish = (): void => {
        clearTimeout(timer);
        if (state.getState().progress === progress) state.setState({ progress: null });
      };
      const timer = setTimeout(() => {
        onFull();
        finish();
      }, durationMs);
      state.setState({ progress });
      return finish;
    },
  };
});
