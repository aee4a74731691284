import { router } from 'expo-router';

export function navigateToToday(): void {
  if (router.canDismiss()) {
    router.dismissAll();
    router.navigate('/');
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
