import { radius, space, Text, useTheme } from '@vireo/design';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useService, useServiceState } from '../host';
import { SelectionScope } from '../selection';
import { Button } from './Button';
import { Cover } from './Cover';
import { dialogsOf, type Question } from './dialogs';
import { KeptInView } from './KeptInView';
import { painted } from './paint';

function Dialog({ title, body, choices, cancelLabel }: Question): ReactNode {
  const { t } = useTranslation();
  const theme = useTheme();
  const { answer } = useService(dialogsOf);
  return (
    <KeptInView style={{ backgroundColor: theme.scrim }} contentContainerStyle={styles.scrim}>
      <View
        role="alertdialog"
        aria-label={title}
        style={[styles.dialog, painted(theme.tones.plain)]}
      >
        <Text variant="heading" role="alert">
          {title}
        </Text>
        {body !== undefined && <Text>{body}</Text>}
        {choices.map(({ id, ...choice }) => (
          <Button key={id} {...choice} onSelect={() => answer(id)} />
        ))}
        <Button
          label={cancelLabel ?? t('common.cancel')}
          icon={choices.some(choice => choice.icon) ? X : undefined}
          kind="cancel"
          tone="quiet"
          onSelect={() => answer(null)}
        />
      </View>
    </KeptInView>
  );
}

interface Props {
  /** True on a caregiver's screens, whose dialogs need no hold or debounce. */
  direct: boolean;
  children: ReactNode;
}

/** Shows the open question over the screen, leaving the frame and Emergency within reach. */
export function DialogLayer({ direct, children }: Props): ReactNode {
  const { answer } = useService(dialogsOf);
  const question = useServiceState(dialogsOf, state => state.question);
  const dialog = question && (
    <SelectionScope direct={direct}>
      <Dialog {...question} />
    </SelectionScope>
  );
  return (
    <Cover by={dialog} seeThrough onBack={() => answer(null)}>
      {children}
    </Cover>
  );
}

const styles = StyleSheet.create({
  scrim: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: space.md },
  dialog: {
    width: '100%',
    maxWidth: 440,
    gap: space.md,
    padding: space.lg,
    borderRadius: radius.lg,
  },
});
