import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useService } from '../host';
import { pointerEventsOf } from './pointerEvents';

interface Props {
  /** How far it reaches past the keys at their sides and below, and above. It moves nothing. */
  around: number;
  above: number;
  children: ReactNode;
}

/** Lies under a set of keys, and gives a touch between or beside them to the nearest. */
export function KeyBed({ around, above, children }: Props): ReactNode {
  const reach = { margin: -around, padding: around, marginTop: -above, paddingTop: above };
  return (
    <View collapsable={false} style={[styles.bed, reach]} {...useService(pointerEventsOf).keyBed}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ bed: { touchAction: 'none', userSelect: 'none' } });
