import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';

import { Icon } from '../icon';
import { ListRow, type ListRowProps } from '../list-row';
import { openSheet } from './overlay-store';

export interface MenuItem extends Pick<ListRowProps, 'label' | 'detail' | 'icon' | 'leading' | 'isDisabled'> {
  /** Set on every item to make the menu a single choice. */
  isSelected?: boolean;
  isDestructive?: boolean;
  onPress: () => void;
}

/** Opens a sheet of actions or choices. It closes before the item's `onPress` runs. */
export function openMenu(title: string, items: readonly MenuItem[]): void {
  openSheet({
    title,
    renderContent: (close) => (
      <View>
        {items.map(({ isDestructive, onPress, ...item }, index) => (
          <ListRow
            key={index}
            {...item}
            role={item.isSelected === undefined ? 'button' : 'radio'}
            color={isDestructive ? 'danger' : 'text'}
            onPress={() => {
              close();
              onPress();
            }}
          >
            {item.isSelected && <Icon icon={Check} color="accentText" />}
          </ListRow>
        ))}
      </View>
    ),
  });
}
