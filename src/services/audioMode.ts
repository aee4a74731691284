import { setAudioModeAsync } from 'expo-audio';

/**
 * Call before any chime or speech. By default iOS obeys the silent switch and Android pauses other
 * apps' music. It never rejects: sound in the default mode is better than none.
 */
export async function configureAudioMode(): Promise<void> {
  await setAudioModeAsync({
    playsInSilentMode: true,
    interruptionMode: 'mixWithOthers',
    shouldPlayInBackground: false,
  }).catch(() => undefined);
}
