export interface Subscription {
  remove(): void;
}

/** From react-native. */
export interface AppState {
  addEventListener(type: 'change', listener: (state: string) => void): Subscription;
}

export const onReturn = (appState: AppState, listener: () => void): Subscription =>
  appState.addEventListener('change', state => state === 'active' && listener());
