import { radius, space, useTheme, type TileColour } from '@vireo/design';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Face, painted, Picture, share, useLayout } from '../controls';
import { useService } from '../host';
import { Selectable } from '../selection';
import { gameNames, type GameName } from '../usage';
import { playOf } from './play';

const COVERS: Record<GameName, { colour: TileColour; pictures: string[] }> = {
  match: { colour: 'orange', pictures: ['apple', 'apple'] },
  find: { colour: 'blue', pictures: ['listen', 'find'] },
  sequence: { colour: 'green', pictures: ['one', 'two', 'three'] },
};

export function GameMenu(): ReactNode {
  const { t } = useTranslation();
  const { tiles } = useTheme();
  const { width, gap, device, ...layout } = useLayout();
  const { start } = useService(playOf);
  const height = share(layout.height, gameNames.length, gap);

  return gameNames.map(game => {
    const { colour, pictures } = COVERS[game];
    const label = t(`games.names.${game}`);
    return (
      <Selectable
        key={game}
        label={label}
        onSelect={() => void start(game)}
        style={[painted(tiles[colour]), { width, height, borderRadius: radius.lg }]}
      >
        <Face
          {...{ width, height, label }}
          color={tiles[colour].ink}
          fontSize={device === 'tablet' ? 28 : 20}
          artPlace="above"
          artSize={Math.min(height * 0.5, width / 4)}
          art={size => (
            <View style={styles.pictures}>
              {pictures.map((id, place) => (
                <Picture key={place} id={id} size={size} />
              ))}
            </View>
          )}
        />
      </Selectable>
    );
  });
}

const styles = StyleSheet.create({ pictures: { flexDirection: 'row', gap: space.sm } });
