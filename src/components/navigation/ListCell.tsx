import { type ComponentProps, type ReactElement, useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';

/**
 * Delivers layout events only to the current `onLayout` of a mounted cell. FlashList 2.0 throws
 * when a late event carries an index beyond `data`, which a search can shorten at any time.
 */
export function ListCell({ onLayout, ...viewProps }: ComponentProps<typeof View>): ReactElement {
  const onLayoutRef = useRef(onLayout);

  useLayoutEffect(() => {
    onLayoutRef.current = onLayout;
    return () => {
      onLayoutRef.current = undefined;
    };
  }, [onLayout]);

  return <View {...viewProps} onLayout={(event) => onLayoutRef.current?.(event)} />;
}
