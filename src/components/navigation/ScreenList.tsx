import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';

import { ListCell } from './ListCell';
import { useScreenBottomPadding } from './ScreenBody';

type ScreenListProps<Item> = FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> };

/** A virtualized list that fills the rest of a screen whose `scrollable` is false. */
export function ScreenList<Item>(props: ScreenListProps<Item>): ReactElement {
  const paddingBottom = useScreenBottomPadding();
  return (
    <FlashList
      CellRendererComponent={ListCell}
      contentContainerStyle={{ paddingBottom }}
      keyboardShouldPersistTaps="handled"
      // Anchoring would misplace the scroll position when search results are reordered.
      maintainVisibleContentPosition={{ disabled: true }}
      {...props}
    />
  );
}
