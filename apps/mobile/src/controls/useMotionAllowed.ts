import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Undefined until the system has answered. Reanimated's own hook is too large for the first chunk. */
export function useMotionAllowed(): boolean | undefined {
  const [isAllowed, setAllowed] = useState<boolean>();
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(isReduced => setAllowed(!isReduced));
  }, []);
  return isAllowed;
}
