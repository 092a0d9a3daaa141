import { useTheme } from '@vireo/design';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedProps,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import type { Rect } from './target';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

const RING = { cx: 50, cy: 50, r: 41, fill: 'none' };
const CIRCUMFERENCE = 2 * Math.PI * RING.r;

interface Props {
  rect: Rect;
  durationMs: number;
}

/** Fills over a control while it is held or dwelt on. Under reduced motion it is whole and still. */
export default function ProgressRing({ rect, durationMs }: Props): ReactNode {
  const theme = useTheme();
  const remaining = useSharedValue(useReducedMotion() ? 0 : CIRCUMFERENCE);
  const arc = useAnimatedProps(() => ({ strokeDashoffset: remaining.value }), [remaining]);

  useEffect(() => {
    remaining.value = withTiming(0, { duration: durationMs, easing: Easing.linear });
  }, [remaining, durationMs]);

  // Wider than a fingertip, so that it shows round the finger.
  const size = Math.min(Math.max(Math.min(rect.width, rect.height), 72), 132);
  const place = { left: rect.x + (rect.width - size) / 2, top: rect.y + (rect.height - size) / 2 };
  return (
    <View testID="progress-ring" aria-hidden style={[styles.ring, place]}>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Circle {...RING} stroke={theme.surface} strokeWidth={16} opacity={0.85} />
        <AnimatedCircle
          {...RING}
          stroke={theme.highlight}
          strokeWidth={10}
          strokeDasharray={CIRCUMFERENCE}
          animatedProps={arc}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { position: 'absolute', pointerEvents: 'none', transform: [{ rotate: '-90deg' }] },
});
