import { takeTurns, type Volume } from '../host';

/** Turns the volume right up, and back to where it was. Nobody waits for either. */
export function createLoudness(volume: Volume | undefined): (loud: boolean) => void {
  let isLoud = false;
  let usual: number | undefined;
  const inTurn = takeTurns();

  async function change(device: Volume, loud: boolean): Promise<void> {
    if (loud) usual = await device.get();
    if (usual !== undefined) await device.set(loud ? 1 : usual);
  }

  return loud => {
    if (!volume || loud === isLoud) return;
    isLoud = loud;
    void inTurn(() => change(volume, loud));
  };
}
