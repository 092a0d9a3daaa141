import { useIsFocused } from '@react-navigation/native';
import { memo, useEffect, useState, type ReactNode } from 'react';
import type { Tile } from '../catalog';
import { Row, share, useLayout, type Size } from '../controls';
import { useService, useServiceState } from '../host';
import { messageOf, talkOf, useCalledLabel } from '../message';
import { useHeldWhileScanned } from '../selection';
import { useLanguage, useSetting } from '../settings';
import { Chip } from './Chip';
import { suggestionsOf } from './suggestions';

const pillsThatFit = (width: number): number =>
  width >= 560 ? 4 : Math.max(1, Math.min(3, Math.floor(width / 92)));

/** A timer that is due at once can run while the frame is still on its way to the screen. */
const AFTER_FRAME_MS = 30;

/** Runs a task once the next frame has been drawn. Returns a function that calls it off. */
function afterPaint(task: () => void): () => void {
  let isWanted = true;
  requestAnimationFrame(() => setTimeout(() => isWanted && task(), AFTER_FRAME_MS));
  return () => void (isWanted = false);
}

/** Follows the message a frame behind, so that a tap's word reaches the strip first. */
function useLikelyTiles(count: number): readonly Tile[] {
  const message = useService(messageOf).state;
  const suggester = useHeldWhileScanned(useServiceState(suggestionsOf, state => state.suggester));
  const { separator } = useLanguage();
  const [tiles, setTiles] = useState<readonly Tile[]>([]);

  useEffect(() => {
    const refresh = (): void =>
      setTiles(suggester?.forBoard(message.getState().draft.text + separator, count) ?? []);
    let callOff = afterPaint(refresh);
    const unsubscribe = message.subscribe(() => {
      callOff();
      callOff = afterPaint(refresh);
    });
    return () => {
      unsubscribe();
      callOff();
    };
  }, [message, suggester, separator, count]);

  return tiles.slice(0, count);
}

function Pill({ tile, ...size }: Size & { tile: Tile }): ReactNode {
  const { addTile } = useService(talkOf);
  const label = useCalledLabel(tile);
  return (
    <Chip {...size} pill label={label} pictureId={tile.pictureId} onSelect={() => addTile(tile)} />
  );
}

function Pills({ width, height }: Size): ReactNode {
  const count = pillsThatFit(width);
  const pillWidth = share(width, count, useLayout().gap);
  return (
    <Row>
      {useLikelyTiles(count).map((tile, position) => (
        // Keyed by position, so that a press outlives a change of word.
        <Pill key={position} tile={tile} width={pillWidth} height={height} />
      ))}
    </Row>
  );
}

/** The Board's row of likely next words. It rests while another screen covers the Board. */
export const BoardSuggestions = memo(function BoardSuggestions(size: Size): ReactNode {
  const isOn = useSetting('boardSuggestions');
  return useIsFocused() && isOn && <Pills {...size} />;
});
