import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Heart from 'lucide-react-native/icons/heart';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Save from 'lucide-react-native/icons/save';
import Settings from 'lucide-react-native/icons/settings';
import Siren from 'lucide-react-native/icons/siren';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLastBackup } from '../backup';
import { Callout, LinkRow, Page, Section } from '../forms';
import { useServiceState } from '../host';
import { storageOf } from '../storage';
import type { ScreenProps } from './routeParams';

const EDITORS = [
  ['Vocabulary', LayoutGrid, 'editor.title', 'editor.hint'],
  ['PhraseFolders', MessageSquareText, 'phrases.editorTitle', 'phrases.editorHint'],
  ['ScheduleList', CalendarCheck, 'schedule.editorTitle', 'schedule.editorHint'],
  ['EmergencySetup', Siren, 'emergency.editorTitle', 'emergency.editorHint'],
] as const;

const RECORDS = [
  ['Notes', NotebookPen, 'notes.title', 'notes.hint'],
  ['Insights', ChartColumn, 'insights.title', 'insights.hint'],
] as const;

const SETUP = [
  ['Settings', Settings, 'settings.title', 'caregiver.settingsHint'],
  ['Account', UserRound, 'account.title', 'account.hint'],
] as const;

const ABOUT = [['Credits', Heart, 'credits.title', 'credits.hint']] as const;

type Link = (typeof EDITORS | typeof RECORDS | typeof SETUP | typeof ABOUT)[number];

export default function CaregiverScreen({ navigation }: ScreenProps<'Caregiver'>): ReactNode {
  const { t } = useTranslation();
  const usable = useServiceState(storageOf, state => state.usable);
  const lastBackup = useLastBackup();
  const link = ([route, icon, label, hint]: Link): ReactNode => (
    <LinkRow
      key={route}
      icon={icon}
      label={t(label)}
      hint={t(hint)}
      onSelect={() => navigation.navigate(route)}
    />
  );
  return (
    <Page title={t('frame.Caregiver')}>
      {!usable && <Callout warning>{t('storage.unusable')}</Callout>}
      <Section>{EDITORS.map(link)}</Section>
      <Section>{RECORDS.map(link)}</Section>
      <Section>
        {SETUP.map(link)}
        <LinkRow
          icon={Save}
          label={t('backup.title')}
          hint={lastBackup}
          onSelect={() => navigation.navigate('Backup')}
        />
      </Section>
      <Section>{ABOUT.map(link)}</Section>
    </Page>
  );
}
