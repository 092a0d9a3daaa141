import type { ReactNode } from 'react';
import { boardLayout } from '../board';
import { catalogOf } from '../catalog';
import { useLayout } from '../controls';
import { TileForm } from '../editor';
import { useServiceState } from '../host';
import type { ScreenProps } from './routeParams';

export default function TileScreen({ route }: ScreenProps<'Tile'>): ReactNode {
  const grid = useServiceState(catalogOf, state => state.grid);
  const { gridArea } = boardLayout(useLayout(), grid);
  return <TileForm place={route.params} boardArea={gridArea} />;
}
