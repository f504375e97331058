import type { ReactNode } from 'react';

import { useIsOnline } from '../../lib/useIsOnline';
import type { IconName } from '../Icon';
import { ListRow } from '../ListRow';
import { OfflineText } from '../OfflineText';
import { RowGroup } from '../RowGroup';
import { Sheet } from './Sheet';
import { closeSheet } from './sheetState';

export interface MenuItem {
  label: string;
  icon: IconName;
  onPress: () => void;
  isDestructive?: boolean;
  isSelected?: boolean;
  /** An item is disabled while offline unless it sends no write. */
  worksOffline?: boolean;
}

interface MenuSheetProps {
  title: string;
  items: MenuItem[];
  /** Shown above the items. */
  children?: ReactNode;
}

export function MenuSheet({ title, items, children }: MenuSheetProps): ReactNode {
  const isOnline = useIsOnline();

  function handlePress(item: MenuItem): void {
    closeSheet();
    item.onPress();
  }

  return (
    <Sheet title={title}>
      {children}
      {items.some((item) => !item.worksOffline) && <OfflineText />}
      <RowGroup>
        {items.map((item) => (
          <ListRow
            key={item.label}
            label={item.label}
            icon={item.icon}
            tone={item.isDestructive ? 'danger' : 'primary'}
            trailingIcon={item.isSelected ? 'checkmark' : null}
            aria-selected={item.isSelected}
            disabled={!isOnline && !item.worksOffline}
            onPress={() => handlePress(item)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
