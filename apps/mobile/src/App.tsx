import { AppearanceContext, themes } from '@vireo/design';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StatusBar, StyleSheet, useWindowDimensions, View } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useRefreshOnReturn } from './account';
import { useStore } from 'zustand';
import { directed, LayoutProvider } from './controls';
import { HostContext, useHost, type Host } from './host';
import { Navigator, preloadScreens, type RouteName } from './screens';
import { SelectionSurface } from './selection';
import { localeOf, useLanguage, useSetting } from './settings';
import { finishStartup, startupOf } from './startup';
import { storageOf } from './storage';

/** Long enough for the first screen to be painted. */
const SETTLE_MS = 250;

function Started({ first }: { first: RouteName }): ReactNode {
  const host = useHost();
  const theme = themes[useSetting('theme')];
  const textScale = useWindowDimensions().fontScale * (host.textScale ?? 1);
  const { code, direction } = useLanguage();
  const appearance = useMemo(
    () => ({ theme, textScale, direction }),
    [theme, textScale, direction]
  );

  useRefreshOnReturn(host);
  useEffect(() => {
    host.keepAwake();
    const timer = setTimeout(
      () => void finishStartup(host).then(() => preloadScreens(host)),
      SETTLE_MS
    );
    return () => clearTimeout(timer);
  }, [host]);

  return (
    <I18nextProvider i18n={localeOf(host).translator}>
      <AppearanceContext value={appearance}>
        <StatusBar barStyle={theme.dark ? 'light-content' : 'dark-content'} />
        <LayoutProvider>
          <SelectionSurface>
            <View lang={code} {...directed(direction, styles.fill)}>
              <Navigator first={first} />
            </View>
          </SelectionSurface>
        </LayoutProvider>
      </AppearanceContext>
    </I18nextProvider>
  );
}

/** Vireo on any host. To change the host, mount it afresh. */
export function App({ host }: { host: Host }): ReactNode {
  const [first, setFirst] = useState<RouteName>();
  useEffect(() => void startupOf(host).then(setFirst), [host]);
  const successor = useStore(storageOf(host).state, state => state.successor);
  if (successor) return <App host={successor} />;
  return (
    <HostContext value={host}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        {first && <Started first={first} />}
      </SafeAreaProvider>
    </HostContext>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
