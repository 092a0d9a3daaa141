import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  Gesture,
  GestureDetector,
  GestureHandlerRootView,
  type GestureTouchEvent,
} from 'react-native-gesture-handler';
import { directed } from '../../controls';
import { useService } from '../../host';
import { selectionOf, type Point, type Rect } from '../../selection';
import type { ModeProps } from '../mode';
import { SURVEY_MS } from '../order/survey';
import { placeAt } from '../placeAt';
import { panesAround } from './panes';
import { WayBack } from './WayBack';

type FingerListener = (finger: number, point: Point) => void;

interface Fingers {
  onDown: FingerListener;
  onUp?: FingerListener;
}

/** All of the window but Emergency and Caregiver, which go on answering a touch themselves. */
function usePanes(): Rect[] {
  const { activeTargets } = useService(selectionOf);
  const { width, height } = useWindowDimensions();
  const [panes, setPanes] = useState<Rect[]>([]);

  useEffect(() => {
    function measure(): void {
      const holes = activeTargets()
        .filter(target => target.kind() === 'emergency' || target.kind() === 'caregiver')
        .flatMap(target => target.measure() ?? []);
      const now = panesAround({ x: 0, y: 0, width, height }, holes);
      setPanes(before => (JSON.stringify(before) === JSON.stringify(now) ? before : now));
    }
    measure();
    const timer = setInterval(measure, SURVEY_MS);
    return () => clearInterval(timer);
  }, [activeTargets, width, height]);

  return panes;
}

const eachFinger =
  (listener: FingerListener | undefined) =>
  ({ changedTouches }: GestureTouchEvent): void =>
    changedTouches.forEach(({ id, absoluteX: x, absoluteY: y }) => listener?.(id, { x, y }));

function Panes({ onDown, onUp }: Fingers): ReactNode {
  // Finger by finger: the pan's own movement is an average, which a resting hand would spoil.
  const touches = (): ReturnType<typeof Gesture.Pan> =>
    Gesture.Pan().runOnJS(true).onTouchesDown(eachFinger(onDown)).onTouchesUp(eachFinger(onUp));
  return (
    <View aria-hidden {...directed('ltr', [StyleSheet.absoluteFill, styles.holed])}>
      {usePanes().map((pane, index) => (
        <GestureHandlerRootView key={index} style={placeAt(pane)}>
          <GestureDetector gesture={touches()}>
            <View testID="takeover" collapsable={false} style={styles.fill} />
          </GestureDetector>
        </GestureHandlerRootView>
      ))}
    </View>
  );
}

/** Makes the screen one surface, for someone who cannot aim. A caregiver's page is left alone. */
export default function Takeover(props: ModeProps & Fingers): ReactNode {
  return props.caregiving ? <WayBack onGo={props.onGoToBoard} /> : <Panes {...props} />;
}

const styles = StyleSheet.create({ holed: { pointerEvents: 'box-none' }, fill: { flex: 1 } });
