import { useSyncExternalStore } from 'react';
import { Keyboard, useWindowDimensions } from 'react-native';

/** The window height that a title, a field, a footer and the keyboard need together. */
const MIN_FORM_WINDOW_HEIGHT = 500;

function subscribeToKeyboard(onChange: () => void): () => void {
  const subscriptions = [
    Keyboard.addListener('keyboardDidShow', onChange),
    Keyboard.addListener('keyboardDidHide', onChange),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

export function useIsKeyboardVisible(): boolean {
  return useSyncExternalStore(subscribeToKeyboard, () => Keyboard.isVisible());
}

/** False while a pinned footer would cover the field being edited, as on a phone in landscape. */
export function useHasRoomForFooter(): boolean {
  const isKeyboardVisible = useIsKeyboardVisible();
  const { height } = useWindowDimensions();
  return !isKeyboardVisible || height >= MIN_FORM_WINDOW_HEIGHT;
}
