import { useEffect, useLayoutEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  View,
  type StyleProp,
  type ViewProps,
  type ViewStyle,
} from 'react-native';
import { useHost, useService } from '../host';
import { focusOf } from './focus';
import { pointerEventsOf } from './pointerEvents';
import { useScope } from './scope';
import { selectionOf } from './selection';
import type { Target, TargetKind } from './target';
import type { Hint } from './useHint';

export interface SelectableProps extends Hint {
  /** The visible text, which a voice command names. */
  label: string;
  /** What a screen reader says, where that is more than the label. It starts with the label. */
  accessibleName?: string;
  onSelect(): void;
  role?: 'button' | 'checkbox' | 'radio' | 'switch';
  checked?: boolean;
  /** The open category or screen. */
  current?: boolean;
  disabled?: boolean;
  /** For keys: a brief press still counts after the next one has begun. */
  rollover?: boolean;
  kind?: TargetKind;
  testID?: string;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The one control: every way of selecting reaches whatever is built on it. */
export function Selectable(props: SelectableProps): ReactNode {
  return useScope().direct ? <DirectControl {...props} /> : <AssistedControl {...props} />;
}

function describe(props: SelectableProps): ViewProps {
  return {
    accessible: true,
    role: props.role ?? 'button',
    testID: props.testID,
    'aria-label': props.accessibleName ?? props.label,
    'aria-checked': props.checked,
    'aria-disabled': props.disabled,
    // Browsers read the first of each pair and phones the second.
    'aria-current': props.current,
    accessibilityState: { selected: props.current },
    'aria-describedby': props.hintId,
    accessibilityHint: props.hint,
  };
}

function DirectControl(props: SelectableProps): ReactNode {
  const { onSelect, disabled, style, children } = props;
  const view = useRef<View>(null);
  return (
    <Pressable
      ref={view}
      {...describe(props)}
      {...useService(focusOf).follow(view)}
      disabled={disabled}
      onPress={() => onSelect()}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
    >
      {children}
    </Pressable>
  );
}

function AssistedControl(props: SelectableProps): ReactNode {
  const host = useHost();
  const scope = useScope();
  const view = useRef<View>(null);
  const latest = useRef(props);
  const [pressed, showPressed] = useState(false);

  useLayoutEffect(() => {
    latest.current = props;
  });

  const { target, handlers } = useMemo(() => {
    const made: Target = {
      label: () => latest.current.label,
      kind: () => latest.current.kind,
      action: () => latest.current.onSelect,
      isActive: () => view.current !== null && !latest.current.disabled && scope.isActive(),
      allowsRollover: () => latest.current.rollover === true,
      measure: () => view.current?.getBoundingClientRect(),
      showPressed,
    };
    return {
      target: made,
      handlers: { ...pointerEventsOf(host).forTarget(made), ...focusOf(host).follow(view) },
    };
  }, [host, scope]);

  useEffect(() => selectionOf(host).register(target), [host, target]);

  return (
    <View
      ref={view}
      tabIndex={props.disabled ? -1 : 0}
      {...describe(props)}
      {...handlers}
      style={[
        styles.assisted,
        props.style,
        pressed && styles.pressed,
        props.disabled && styles.disabled,
      ]}
    >
      {props.children}
    </View>
  );
}

const styles = StyleSheet.create({
  assisted: { cursor: 'pointer', touchAction: 'none', userSelect: 'none' },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
