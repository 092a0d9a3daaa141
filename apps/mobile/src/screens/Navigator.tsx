import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useAppearance } from '@vireo/design';
import { useEffect, useMemo, useState, type ComponentType, type ReactNode } from 'react';
import { shallow } from 'zustand/shallow';
import { boardOf } from '../board';
import { DialogLayer, dialogsOf } from '../controls';
import { destinations, Frame, type Destination } from '../frame';
import { HandsFreeLayer, useInputMode, usePauseControl } from '../hands-free';
import { useHost } from '../host';
import { noticesOf } from '../notices';
import { pinOf } from '../pin';
import { ShownTextLayer, speechOf } from '../speech';
import type { RouteName, RouteParams } from './routeParams';
import { caregiverRoutes, openRoutes, preloadCaregiverScreens } from './routes';
import { ScreenShell } from './ScreenShell';

const Stack = createNativeStackNavigator<RouteParams>();

// A swipe from the edge is too easy to make by accident, and a transition delays the next word.
const SCREEN_OPTIONS = { headerShown: false, animation: 'none', gestureEnabled: false } as const;

const screens = Object.entries({ ...openRoutes, ...caregiverRoutes }).map(([name, screen]) => (
  <Stack.Screen key={name} name={name as RouteName} component={screen as ComponentType} />
));

interface Place {
  current: Destination | undefined;
  emergencyOnly: boolean;
  isPractising: boolean;
}

/** All that the frame shows of the stack, so that it stays as it is among a caregiver's screens. */
function placeOf(stack: readonly string[]): Place {
  const top = stack.at(-1) ?? '';
  return {
    current: top in caregiverRoutes ? 'Caregiver' : destinations.find(name => name === top),
    emergencyOnly: stack[0] !== 'Board',
    isPractising: top === 'HandsFreePractice',
  };
}

export function Navigator({ first }: { first: RouteName }): ReactNode {
  const host = useHost();
  const { theme, direction } = useAppearance();
  const navigation = useNavigationContainerRef<RouteParams>();
  const [{ current, emergencyOnly, isPractising }, setPlace] = useState(placeOf([first]));
  const isCaregiving = current === 'Caregiver';
  const isHandsFree = useInputMode() !== 'touch';
  useEffect(() => {
    if (isCaregiving) void preloadCaregiverScreens(host);
  }, [host, isCaregiving]);

  /** The Board stays mounted underneath. Emergency goes on top, so that it closes nothing. */
  function go(name: Destination): void {
    dialogsOf(host).answer(null);
    speechOf(host).show(null);
    if (name === 'Emergency') return navigation.navigate(name);
    if (name === 'Board') {
      // Whoever is lost has one button to learn: it shows the tiles and, once there, their first page.
      boardOf(host).showPanel(null);
      if (current === 'Board') boardOf(host).returnToCore();
    }
    const state = navigation.getRootState();
    if (!state) return;
    const depth = state.routes.findIndex(route => route.name === name);
    const routes =
      depth >= 0
        ? state.routes.slice(0, depth + 1)
        : [...state.routes.slice(0, 1), { name, key: name }];
    navigation.reset({ ...state, routes, index: routes.length - 1 });
    if (!isHandsFree || !dialogsOf(host).state.getState().question) return;

    // An unsaved form has asked a question that only touch can answer, so it waits underneath.
    dialogsOf(host).answer(null);
    const kept = state.routes.filter(
      (route, index) => index === 0 || route.name in caregiverRoutes
    );
    if (name !== 'Caregiver') kept.push({ name, key: `${name} over a form` });
    navigation.reset({ ...state, routes: kept, index: kept.length - 1 });
    if (isCaregiving) noticesOf(host).show('handsFree.formWaits');
  }

  function follow(names: string[]): void {
    const place = placeOf(names);
    if (place.current !== 'Caregiver') pinOf(host).lock();
    setPlace(before => (shallow(before, place) ? before : place));
  }

  const colours = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: theme.background } }),
    [theme]
  );

  return (
    <Frame
      current={current}
      emergencyOnly={emergencyOnly}
      onGo={go}
      extra={usePauseControl()}
      overlay={
        <HandsFreeLayer
          caregiving={isCaregiving && !isPractising}
          onGoToBoard={() => go('Board')}
        />
      }
    >
      <ShownTextLayer>
        <DialogLayer direct={isCaregiving}>
          <NavigationContainer
            ref={navigation}
            theme={colours}
            direction={direction}
            documentTitle={{ enabled: false }}
            onStateChange={state => follow(state?.routes.map(route => route.name) ?? [])}
          >
            <Stack.Navigator
              initialRouteName={first}
              screenOptions={SCREEN_OPTIONS}
              screenLayout={({ route, children }) => (
                <ScreenShell guarded={route.name in caregiverRoutes}>{children}</ScreenShell>
              )}
            >
              {screens}
            </Stack.Navigator>
          </NavigationContainer>
        </DialogLayer>
      </ShownTextLayer>
    </Frame>
  );
}
