import type { VolumeManager } from 'react-native-volume-manager';
import type { Volume } from '../host';
import type { System } from './system';

/** Android rounds down to a step, so a level that it reported could come back one step lower. */
const ROUNDING_ROOM = 0.001;
/** iOS is read from a slider that shows 0 until it is first updated. Putting that back would mute. */
const UNKNOWN_LEVEL = 0.5;

export function createVolume(
  manager: Pick<typeof VolumeManager, 'getVolume' | 'setVolume'>,
  system: System
): Volume {
  return {
    async get() {
      const { volume } = await manager.getVolume();
      return system === 'ios' && volume === 0 ? UNKNOWN_LEVEL : volume;
    },
    set: level =>
      // On iOS, hiding the volume display once hides it from the volume buttons too, for good.
      manager.setVolume(Math.min(1, level + ROUNDING_ROOM), { showUI: system === 'ios' }),
  };
}
