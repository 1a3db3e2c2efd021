import type { ReactElement } from 'react';

import { ListRow } from '../ListRow';
import type { MenuRequest } from './menuStore';
import { Sheet } from './Sheet';

export function MenuSheet({
  title,
  subtitle,
  items,
  onClose,
}: MenuRequest & { onClose: () => void }): ReactElement {
  return (
    <Sheet title={title} subtitle={subtitle} onClose={onClose}>
      {items.map((item, index) => (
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
            onClose();
            item.onPress();
          }}
        />
      ))}
    </Sheet>
  );
}
