import { radius, useTheme } from '@vireo/design';
import Folders from 'lucide-react-native/icons/folders';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActionButton,
  Face,
  painted,
  Picture,
  Row,
  share,
  useLayout,
  useShownPicture,
  type Size,
} from '../controls';
import type { Folder } from '../phrasebook';
import { Selectable } from '../selection';

/** Slots depend on the screen alone, so that a new folder moves no other. */
const FEWEST_SLOTS = 5;
const ROOMY_TAB = 160;

interface Props {
  folders: readonly Folder[];
  openId: string;
  onOpen(id: string): void;
  onShowAll(): void;
}

interface TabProps extends Size {
  folder: Folder;
  current: boolean;
  onSelect(): void;
}

const artPlaceFor = (width: number): 'beside' | 'above' => (width > 110 ? 'beside' : 'above');

function FolderTab({ folder, width, height, ...control }: TabProps): ReactNode {
  const paint = useTheme().tones[control.current ? 'current' : 'quiet'];
  const picture = useShownPicture(folder.pictureId);
  return (
    <Selectable
      {...control}
      testID="folder"
      label={folder.name}
      style={[painted(paint), { width, height, borderRadius: radius.md }]}
    >
      <Face
        {...{ width, height }}
        label={folder.name}
        color={paint.ink}
        fontSize={artPlaceFor(width) === 'beside' ? 16 : 12}
        art={picture === null ? undefined : size => <Picture id={picture} size={size} />}
        artSize={36}
        artPlace={artPlaceFor(width)}
      />
    </Selectable>
  );
}

/** One row of folders. If they do not all fit, its last button lists them. */
export function FolderTabs({ folders, openId, onOpen, onShowAll }: Props): ReactNode {
  const { t } = useTranslation();
  const { width, gap, rowHeight } = useLayout();
  const slots = Math.max(FEWEST_SLOTS, Math.floor(width / ROOMY_TAB));
  const overflows = folders.length > slots;
  const size = {
    width: share(width, slots, gap),
    height: rowHeight,
  };
  return (
    <Row>
      {(overflows ? folders.slice(0, slots - 1) : folders).map(folder => (
        <FolderTab
          key={folder.id}
          {...size}
          folder={folder}
          current={folder.id === openId}
          onSelect={() => onOpen(folder.id)}
        />
      ))}
      {overflows && (
        <ActionButton
          {...size}
          tone="quiet"
          icon={Folders}
          iconPlace={artPlaceFor(size.width)}
          label={t('phrases.allFolders')}
          onSelect={onShowAll}
        />
      )}
    </Row>
  );
}
