import type { ReactElement } from 'react';

import type { ColorName } from '../constants/colors';
import { Icon } from './Icon';

/** The visual part of a checkbox; the enclosing control carries the role and state. */
export function CheckMark({
  isChecked,
  color = 'primary',
}: {
  isChecked: boolean;
  color?: ColorName;
}): ReactElement {
  return (
    <Icon
      name={isChecked ? 'checkmark-circle' : 'ellipse-outline'}
      size={24}
      color={isChecked ? color : 'muted'}
    />
  );
}
