import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

/** Reanimated reads the setting only at launch and keeps obeying it, so both values count. */
export function useSystemReduceMotion(): boolean {
  const wasEnabledAtLaunch = useReducedMotion();
  const [isEnabled, setIsEnabled] = useState(false);

  useEffect(() => {
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setIsEnabled);
    return () => subscription.remove();
  }, []);

  return wasEnabledAtLaunch || isEnabled;
}
