import type * as KeepAwake from 'expo-keep-awake';

/** A refusal only means that the screen sleeps as usual. */
export async function keepAwake(library: typeof KeepAwake): Promise<void> {
  // Android replaces the window when the text size changes, and only a first hold marks a window.
  await Promise.allSettled([
    library.deactivateKeepAwake().then(() => library.activateKeepAwakeAsync()),
  ]);
}
