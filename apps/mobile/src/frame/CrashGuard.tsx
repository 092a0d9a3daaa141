import { space } from '@vireo/design';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Volume from 'lucide-react-native/icons/volume-2';
import type { ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, EmptyState } from '../controls';
import { useService } from '../host';
import { speechOf } from '../speech';

function Crashed({ resetErrorBoundary }: FallbackProps): ReactNode {
  const { t } = useTranslation();
  const { say } = useService(speechOf);
  const essentials = [
    [t('message.replies.yes'), 'phrase'],
    [t('message.replies.no'), 'phrase'],
    [t('emergency.messages.help'), 'emergency'],
  ] as const;
  return (
    <EmptyState icon={TriangleAlert} title={t('frame.crashed')} advice={t('frame.crashedAdvice')}>
      <Button tone="primary" label={t('frame.retry')} onSelect={() => resetErrorBoundary()} />
      <View style={styles.essentials}>
        {essentials.map(([text, kind]) => (
          <Button key={text} icon={Volume} label={text} onSelect={() => say(text, kind)} />
        ))}
      </View>
    </EmptyState>
  );
}

interface Props {
  onRetry(): void;
  children: ReactNode;
}

/** Keeps a crash to its own screen, and leaves the user able to speak. */
export function CrashGuard({ onRetry, children }: Props): ReactNode {
  return (
    <ErrorBoundary FallbackComponent={Crashed} onReset={onRetry}>
      {children}
    </ErrorBoundary>
  );
}

const styles = StyleSheet.create({
  essentials: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: space.sm },
});
