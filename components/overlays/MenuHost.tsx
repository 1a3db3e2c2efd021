import type { ReactElement } from 'react';

import { ListRow } from '../ListRow';
import { hideMenu, useMenuStore } from './menuStore';
import { Sheet } from './Sheet';

export function MenuHost(): ReactElement | null {
  const menu = useMenuStore((state) => state.menu);
  if (!menu) return null;
  return (
    <Sheet title={menu.title} subtitle={menu.subtitle} onClose={hideMenu}>
      {menu.items.map((item, index) => (
        <ListRow
          key={index}
          title={item.label}
          titleColor={item.tone === 'danger' ? 'danger' : 'text'}
          subtitle={item.description}
          icon={item.icon}
          tone={item.tone}
          isChecked={item.isChecked}
          trailing={item.isChecked === undefined ? null : undefined}
          onPress={() => {
            hideMenu();
            item.onPress();
          }}
        />
      ))}
    </Sheet>
  );
}
