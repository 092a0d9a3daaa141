import type { Host } from '@vireo/mobile/host';
import type { ThemeName } from '../../packages/design/src/themes';

/** Puts `showTheme` in the console. It recolours whatever is on screen, and stores nothing. */
export function withThemeSwitch(host: Host): Host {
  async function showTheme(theme: ThemeName): Promise<void> {
    const { settingsOf } = await import('../../apps/mobile/src/settings');
    settingsOf(host).state.setState({ theme });
  }
  Object.assign(window, { showTheme });
  return host;
}
