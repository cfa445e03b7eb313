import type { ReactNode } from 'react';

import { Icon, type IconName } from '../Icon';
import { ListRow } from '../layout/ListRow';
import { Sheet } from './Sheet';

export type MenuItem = {
  label: string;
  icon: IconName;
  description?: string;
  isDestructive?: boolean;
  onPress: () => unknown;
};

export type MenuOptions = { title: string; subtitle?: string; items: MenuItem[] };

type MenuSheetProps = MenuOptions & { onSelect: (item: MenuItem) => void };

export function MenuSheet({ title, subtitle, items, onSelect }: MenuSheetProps): ReactNode {
  return (
    <Sheet title={title} subtitle={subtitle} isList>
      {items.map((item, index) => (
        <ListRow
          key={index}
          accessibilityLabel={item.label}
          title={item.label}
          subtitle={item.description}
          titleColor={item.isDestructive ? 'error' : 'text'}
          leading={<Icon name={item.icon} color={item.isDestructive ? 'error' : 'textMuted'} />}
          onPress={() => onSelect(item)}
        />
      ))}
    </Sheet>
  );
}
