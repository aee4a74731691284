import type { ReactElement } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';

/** A scroll view in which a tap reaches its control while the keyboard is open. */
export function ScrollArea(props: ScrollViewProps): ReactElement {
  return <ScrollView alwaysBounceVertical={false} keyboardShouldPersistTaps="handled" {...props} />;
}
