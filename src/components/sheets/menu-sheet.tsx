import { View } from 'react-native';

import { SettingsRow, type SettingsRowProps } from '../rows/settings-row';
import { Sheet, type SheetProps } from './sheet';
import { SHEET_DISMISSAL_MS } from './use-sheet-presentation';

export type MenuItem = Pick<
  SettingsRowProps,
  'icon' | 'label' | 'description' | 'onPress' | 'isDestructive' | 'disabled'
>;

interface MenuSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose' | 'title' | 'subtitle'> {
  items: MenuItem[];
}

export function MenuSheet({ items, ...sheetProps }: MenuSheetProps) {
  // The action may present system UI, which iOS dismisses together with a closing modal.
  function selectItem(item: MenuItem) {
    sheetProps.onClose();
    setTimeout(item.onPress, SHEET_DISMISSAL_MS);
  }

  return (
    <Sheet {...sheetProps}>
      <View>
        {items.map((item) => (
          <SettingsRow
            key={item.label}
            {...item}
            hasChevron={false}
            onPress={() => selectItem(item)}
          />
        ))}
      </View>
    </Sheet>
  );
}
