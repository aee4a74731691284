import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Reanimated reads the setting only at launch and keeps obeying it, so both values count. */
export function useSystemReduceMotion(): boolean {
  const [wasEnabledAtLaunch, setWasEnabledAtLaunch] = useState(false);
  const [isEnabled, setIsEnabled] = useState(false);

  useEffect(() => {
    // `useReducedMotion` returns the same value, but would load Reanimated before the first paint.
    void AccessibilityInfo.isReduceMotionEnabled().then(setWasEnabledAtLaunch);
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setIsEnabled);
    return () => subscription.remove();
  }, []);

  return wasEnabledAtLaunch || isEnabled;
}
