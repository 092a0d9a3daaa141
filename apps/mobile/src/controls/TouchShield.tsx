import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** Longer than the bounce of a shaky tap, and shorter than it takes to see a control and reach it. */
const SHIELD_MS = 300;

/**
 * Lies over its parent for a moment whenever `after` changes, so that the second touch of a double
 * tap selects nothing that the first one brought up. Keys, switches and screen readers pass it by.
 */
export function TouchShield({ after }: { after: boolean | number }): ReactNode {
  const [shield, setShield] = useState({ after, isUp: false });
  if (shield.after !== after) setShield({ after, isUp: true });

  useEffect(() => {
    if (!shield.isUp) return;
    const timer = setTimeout(() => setShield({ ...shield, isUp: false }), SHIELD_MS);
    return () => clearTimeout(timer);
  }, [shield]);

  return (
    shield.isUp && <View collapsable={false} style={[StyleSheet.absoluteFill, styles.shield]} />
  );
}

const styles = StyleSheet.create({ shield: { touchAction: 'none', userSelect: 'none' } });
