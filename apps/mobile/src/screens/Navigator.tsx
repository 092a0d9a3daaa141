import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useAppearance } from '@vireo/design';
import { useMemo, useState, type ComponentType, type ReactNode } from 'react';
import { DialogLayer, dialogsOf } from '../controls';
import { destinations, Frame, type Destination } from '../frame';
import { HandsFreeLayer, usePauseControl } from '../hands-free';
import { useHost } from '../host';
import { pinOf } from '../pin';
import { ShownTextLayer, speechOf } from '../speech';
import type { RouteName, RouteParams } from './routeParams';
import { caregiverRoutes, openRoutes } from './routes';
import { ScreenShell } from './ScreenShell';

const Stack = createNativeStackNavigator<RouteParams>();

// A swipe from the edge is too easy to make by accident, and a transition delays the next word.
const SCREEN_OPTIONS = { headerShown: false, animation: 'none', gestureEnabled: false } as const;

const screens = Object.entries({ ...openRoutes, ...caregiverRoutes }).map(([name, screen]) => (
  <Stack.Screen key={name} name={name as RouteName} component={screen as ComponentType} />
));

export function Navigator({ first }: { first: RouteName }): ReactNode {
  const host = useHost();
  const { theme, direction } = useAppearance();
  const navigation = useNavigationContainerRef<RouteParams>();
  const [stack, setStack] = useState<readonly string[]>([first]);
  const top = stack.at(-1) ?? first;
  const isCaregiving = top in caregiverRoutes;

  /** The Board stays mounted underneath. Emergency goes on top, so that it closes nothing. */
  function go(name: Destination): void {
    dialogsOf(host).answer(null);
    speechOf(host).show(null);
    if (name === 'Emergency') return navigation.navigate(name);
    const state = navigation.getRootState();
    if (!state) return;
    const depth = state.routes.findIndex(route => route.name === name);
    const routes =
      depth >= 0
        ? state.routes.slice(0, depth + 1)
        : [...state.routes.slice(0, 1), { name, key: name }];
    navigation.reset({ ...state, routes, index: routes.length - 1 });
  }

  function follow(names: string[]): void {
    if (!((names.at(-1) ?? '') in caregiverRoutes)) pinOf(host).lock();
    setStack(names);
  }

  const colours = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: theme.background } }),
    [theme]
  );

  return (
    <Frame
      current={isCaregiving ? 'Caregiver' : destinations.find(name => name === top)}
      emergencyOnly={stack[0] !== 'Board'}
      onGo={go}
      extra={usePauseControl()}
      overlay={
        <HandsFreeLayer
          caregiving={isCaregiving && top !== 'HandsFreePractice'}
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
