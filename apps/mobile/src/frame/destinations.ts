import type { LucideIcon } from 'lucide-react-native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Keyboard from 'lucide-react-native/icons/keyboard';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Lock from 'lucide-react-native/icons/lock';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Puzzle from 'lucide-react-native/icons/puzzle';
import Siren from 'lucide-react-native/icons/siren';

export const destinationIcons = {
  Board: LayoutGrid,
  Keyboard,
  Phrases: MessageSquareText,
  Schedule: CalendarCheck,
  Games: Puzzle,
  Caregiver: Lock,
  Emergency: Siren,
} satisfies Record<string, LucideIcon>;

export type Destination = keyof typeof destinationIcons;

/** In the order of the navigation bar. */
export const destinations = Object.keys(destinationIcons) as Destination[];
