import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Lock from 'lucide-react-native/icons/lock';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FactRow } from '../account';
import { Section } from '../forms';

const FACTS = [
  { id: 'sent', icon: CloudUpload },
  { id: 'neverSent', icon: Lock },
  { id: 'kept', icon: Smartphone },
] as const;

export function WhatIsSent(): ReactNode {
  const { t } = useTranslation();
  return (
    <Section>
      {FACTS.map(({ id, icon }) => (
        <FactRow
          key={id}
          icon={icon}
          label={t(`naturalVoice.${id}.label`)}
          hint={t(`naturalVoice.${id}.hint`)}
        />
      ))}
    </Section>
  );
}
