import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement } from 'react';

import { useScreenBottomPadding } from './ScreenBody';

/** A virtualized list that fills the rest of a screen whose `scrollable` is false. */
export function ScreenList<Item>(props: FlashListProps<Item>): ReactElement {
  const paddingBottom = useScreenBottomPadding();
  return (
    <FlashList
      contentContainerStyle={{ paddingBottom }}
      keyboardShouldPersistTaps="handled"
      // Anchoring would misplace the scroll position when search results are reordered.
      maintainVisibleContentPosition={{ disabled: true }}
      {...props}
    />
  );
}
