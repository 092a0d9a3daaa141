import Eraser from 'lucide-react-native/icons/eraser';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, useLayoutEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, Loading } from '../controls';
import { Callout, useConfirmDelete } from '../forms';
import { useHost } from '../host';
import { useLanguage, useSetting } from '../settings';
import { usageOf } from '../usage';
import { formatsFor } from './formats';
import { PeriodPicker } from './PeriodPicker';
import { readReport, type Report } from './report';
import { ReportList } from './ReportList';

export function Insights(): ReactNode {
  const { t } = useTranslation();
  const host = useHost();
  const { code } = useLanguage();
  const isCounting = useSetting('remember');
  const confirmDelete = useConfirmDelete();
  const [period, setPeriod] = useState({ days: 7 });
  const [report, setReport] = useState<Report | 'failed' | null>(null);
  const readAgain = (): void => setPeriod(same => ({ ...same }));

  // The read starts before the first paint, and the slow formats are made while it runs.
  useEffect(() => void formatsFor(code), [code]);
  useLayoutEffect(() => {
    let isWanted = true;
    void readReport(host, period.days)
      .catch(() => 'failed' as const)
      .then(read => isWanted && setReport(read));
    return () => void (isWanted = false);
  }, [host, period]);

  async function erase(): Promise<void> {
    if (!(await confirmDelete(t('insights.eraseQuestion'), t('insights.eraseWarning')))) return;
    setReport(null);
    await usageOf(host).erase();
    readAgain();
  }

  if (report === null) return <Loading />;
  if (report === 'failed') {
    return (
      <EmptyState
        icon={TriangleAlert}
        title={t('insights.unreadable')}
        advice={t('insights.unreadableAdvice')}
      >
        <Button label={t('frame.retry')} onSelect={readAgain} />
      </EmptyState>
    );
  }
  return (
    <ReportList
      report={report}
      formats={formatsFor(code)}
      header={
        <>
          <PeriodPicker days={period.days} onChange={days => setPeriod({ days })} />
          {!isCounting && <Callout warning>{t('insights.paused')}</Callout>}
        </>
      }
      footer={
        <>
          <Callout>{t('insights.privacy')}</Callout>
          <Button icon={Eraser} label={t('insights.erase')} onSelect={erase} />
        </>
      }
    />
  );
}
