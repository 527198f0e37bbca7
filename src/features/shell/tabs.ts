import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import LibraryBig from 'lucide-react-native/icons/library-big';
import Palette from 'lucide-react-native/icons/palette';
import UserRound from 'lucide-react-native/icons/user-round';

export const TABS = [
  { routeName: 'index', label: 'Patterns', icon: LayoutGrid, systemIcon: 'square.grid.2x2' },
  { routeName: 'library', label: 'Library', icon: LibraryBig, systemIcon: 'books.vertical' },
  { routeName: 'palettes', label: 'Palettes', icon: Palette, systemIcon: 'paintpalette' },
  { routeName: 'account', label: 'Account', icon: UserRound, systemIcon: 'person' },
] as const;
