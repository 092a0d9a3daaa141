import { createElement, use, type ComponentType, type ReactNode } from 'react';
import { lullOf, type Host } from '../host';

const loaders = new Map<unknown, () => Promise<unknown>>();
const failedLoads: { forget(): void }[] = [];

/** Lets each screen that could not be fetched be asked for again. */
export function forgetFailedLoads(): void {
  failedLoads.splice(0).forEach(load => load.forget());
}

/** Like `React.lazy`, except that a screen which has been preloaded never shows a spinner. */
export function lazyScreen<Props extends object>(
  importScreen: () => Promise<{ default: ComponentType<Props> }>
): ComponentType<Props> {
  let screen: ComponentType<Props> | undefined;
  let loading: Promise<ComponentType<Props>> | undefined;
  const load = (): Promise<ComponentType<Props>> =>
    (loading ??= importScreen().then(
      module => (screen = module.default),
      (error: unknown) => {
        failedLoads.push({ forget: () => (loading = undefined) });
        throw error;
      }
    ));
  function LazyScreen(props: Props): ReactNode {
    return createElement(screen ?? use(load()), props);
  }
  loaders.set(LazyScreen, load);
  return LazyScreen;
}

/** One at a time, so that no tap waits for long. */
export async function preload(host: Host, screens: readonly unknown[]): Promise<void> {
  for (const screen of screens) {
    await lullOf(host).wait();
    await loaders.get(screen)?.().catch(forgetFailedLoads);
  }
}
