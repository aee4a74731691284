import type { ReactElement } from 'react';

import { ListItem, type ListItemProps } from './ListItem';
import { SelectionMark, type SelectionMarkProps } from './SelectionMark';

type ChoiceItemProps = Pick<ListItemProps, 'title' | 'detail' | 'leading' | 'onPress'> &
  SelectionMarkProps;

export function ChoiceItem({ type, checked, ...itemProps }: ChoiceItemProps): ReactElement {
  return (
    <ListItem
      role={type}
      aria-checked={checked}
      trailing={<SelectionMark type={type} checked={checked} />}
      {...itemProps}
    />
  );
}
