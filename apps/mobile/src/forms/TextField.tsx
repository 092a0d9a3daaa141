import { space, Text, useTheme } from '@vireo/design';
import type { ReactNode } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { TextBox, type TextBoxProps } from '../controls';

interface Props<Values extends FieldValues, Saved> extends Omit<TextBoxProps, 'aria-label'> {
  control: Control<Values, unknown, Saved>;
  name: FieldPathByValue<Values, string>;
  label: string;
  hint?: string;
}

/** A labelled field of a form, with its error beside it. It never cuts what is typed or pasted. */
export function TextField<Values extends FieldValues, Saved>({
  control,
  name,
  label,
  hint,
  style,
  ...input
}: Props<Values, Saved>): ReactNode {
  const theme = useTheme();
  const { field, fieldState } = useController({ control, name });
  const error = fieldState.error?.message;
  return (
    <View style={styles.field}>
      <Text variant="label">{label}</Text>
      <TextBox
        {...input}
        ref={field.ref}
        aria-label={label}
        aria-invalid={error !== undefined}
        value={field.value}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
        style={[
          input.multiline ? styles.tall : styles.line,
          error !== undefined && { borderColor: theme.errorText },
          style,
        ]}
      />
      {error !== undefined && (
        <Text role="alert" color={theme.errorText}>
          {error}
        </Text>
      )}
      {hint !== undefined && <Text variant="caption">{hint}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
  line: { minHeight: 48 },
  tall: { minHeight: 112, textAlignVertical: 'top' },
});
