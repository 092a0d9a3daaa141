import { radius, space, Text, useTheme } from '@vireo/design';
import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

interface Props {
  title?: string;
  /** Names the rows as one set of choices. */
  choiceOf?: string;
  children: ReactNode;
}

/** A titled card of rows with a line between each two. */
export function Section({ title, choiceOf, children }: Props): ReactNode {
  const theme = useTheme();
  return (
    <View style={styles.section}>
      {title !== undefined && (
        <Text variant="heading" role="heading" aria-level={2}>
          {title}
        </Text>
      )}
      <View
        role={choiceOf ? 'radiogroup' : undefined}
        aria-label={choiceOf}
        style={[styles.card, { backgroundColor: theme.surface, borderColor: theme.divider }]}
      >
        {Children.toArray(children).map((row, index) => (
          <View
            key={isValidElement(row) ? row.key : index}
            style={index > 0 && [styles.ruled, { borderColor: theme.divider }]}
          >
            {row}
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.sm },
  card: { borderWidth: 1, borderRadius: radius.lg },
  ruled: { borderTopWidth: 1 },
});
