import { loadAsync } from 'expo-font';

import { FONT_ASSETS } from '@/theme/fonts';

let loadPromise: Promise<void> | undefined;

/** Loads the fonts once. Never rejects, because the system font replaces one that fails. */
export function loadFonts(): Promise<void> {
  loadPromise ??= loadAsync(FONT_ASSETS).catch(() => undefined);
  return loadPromise;
}
