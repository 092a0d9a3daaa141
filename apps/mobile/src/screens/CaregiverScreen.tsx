import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Settings from 'lucide-react-native/icons/settings';
import Siren from 'lucide-react-native/icons/siren';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout, LinkRow, Page, Section } from '../forms';
import { useServiceState } from '../host';
import { storageOf } from '../storage';
import type { ScreenProps } from './routeParams';

export default function CaregiverScreen({ navigation }: ScreenProps<'Caregiver'>): ReactNode {
  const { t } = useTranslation();
  const usable = useServiceState(storageOf, state => state.usable);
  return (
    <Page title={t('frame.Caregiver')}>
      {!usable && <Callout warning>{t('storage.unusable')}</Callout>}
      <Section>
        <LinkRow
          icon={LayoutGrid}
          label={t('editor.title')}
          hint={t('editor.hint')}
          onSelect={() => navigation.navigate('Vocabulary')}
        />
        <LinkRow
          icon={MessageSquareText}
          label={t('phrases.editorTitle')}
          hint={t('phrases.editorHint')}
          onSelect={() => navigation.navigate('PhraseFolders')}
        />
        <LinkRow
          icon={CalendarCheck}
          label={t('schedule.editorTitle')}
          hint={t('schedule.editorHint')}
          onSelect={() => navigation.navigate('ScheduleList')}
        />
        <LinkRow
          icon={Siren}
          label={t('emergency.editorTitle')}
          hint={t('emergency.editorHint')}
          onSelect={() => navigation.navigate('EmergencySetup')}
        />
        <LinkRow
          icon={NotebookPen}
          label={t('notes.title')}
          hint={t('notes.hint')}
          onSelect={() => navigation.navigate('Notes')}
        />
        <LinkRow
          icon={ChartColumn}
          label={t('insights.title')}
          hint={t('insights.hint')}
          onSelect={() => navigation.navigate('Insights')}
        />
        <LinkRow
          icon={Settings}
          label={t('settings.title')}
          hint={t('caregiver.settingsHint')}
          onSelect={() => navigation.navigate('Settings')}
        />
        <LinkRow
          icon={UserRound}
          label={t('account.title')}
          hint={t('account.hint')}
          onSelect={() => navigation.navigate('Account')}
        />
      </Section>
    </Page>
  );
}
