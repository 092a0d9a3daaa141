import { act } from '@testing-library/react-native';
import type { ReactTestInstance } from 'react-test-renderer';

/** A raw touch reaches every view from its target up. `fireEvent` would stop at the first. */
async function bubble(target: ReactTestInstance, handler: string, nativeEvent: object) {
  await act(async () => {
    for (let view: ReactTestInstance | null = target; view; view = view.parent)
      if (typeof view.type === 'string') view.props[handler]?.({ nativeEvent });
  });
}

export async function touch(target: ReactTestInstance) {
  const finger = { identifier: 0, pageX: 0, pageY: 0 };
  await bubble(target, 'onTouchStart', { touches: [finger], changedTouches: [finger] });
  await bubble(target, 'onTouchEnd', { touches: [], changedTouches: [finger] });
}
