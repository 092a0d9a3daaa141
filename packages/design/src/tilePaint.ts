import { contrast } from './contrast';
import { tileColours, type Paint, type Theme } from './themes';

/** A tile's colour is a name from the key, which follows the theme, or an imported `#rrggbb`. */
export function tilePaint(theme: Theme, colour: string): Paint {
  const named = tileColours.find(name => name === colour);
  if (named) return theme.tiles[named];
  if (!/^#[0-9a-f]{6}$/i.test(colour)) return theme.tiles.grey;
  if (theme.dark) return { ...theme.tiles.grey, edge: colour };
  const ink = contrast(colour, '#000000') >= contrast(colour, '#ffffff') ? '#000000' : '#ffffff';
  return { fill: colour, edge: theme.tiles.grey.edge, ink };
}
