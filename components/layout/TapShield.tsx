import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';

const DOUBLE_TAP_MS = 300;

/**
 * Covers its parent for a moment, so that the second tap of a double tap misses the button that the
 * first put under the thumb. A new `key` raises it again.
 */
export function TapShield(): ReactElement | null {
  const [isRaised, setIsRaised] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsRaised(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return isRaised ? <View collapsable={false} className="absolute inset-0 select-none" /> : null;
}
