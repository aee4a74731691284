import { router } from 'expo-router';

export function navigateToToday(): void {
  if (router.canDismiss()) {
    // A single action, so that a screen which prevents its removal blocks the whole navigation.
    router.dismissTo('/');
  } else {
    router.replace('/');
  }
}

/** A screen opened by a link has no history, so it falls back to Today. */
export function navigateBack(): void {
  if (router.canGoBack()) {
    router.back();
  } else {
    router.replace('/');
  }
}
