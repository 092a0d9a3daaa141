import AppWindow from 'lucide-react-native/icons/app-window';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState } from '../controls';
import { useHost } from '../host';

export default function ElsewhereScreen(): ReactNode {
  const { t } = useTranslation();
  const host = useHost();
  return (
    <EmptyState icon={AppWindow} title={t('frame.elsewhere')} advice={t('frame.elsewhereAdvice')}>
      <Button tone="primary" label={t('frame.takeOver')} onSelect={() => host.takeOver?.()} />
    </EmptyState>
  );
}
