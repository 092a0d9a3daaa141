import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';
import { Callout, FormPage, TextField, textRule } from '../forms';
import { useHost } from '../host';
import { dialString } from './phone';
import { emergencyRecordOf, storeRecord } from './record';

export function InfoCardForm(): ReactNode {
  const { t } = useTranslation();
  const host = useHost();
  const { contactLabel, phone, medicalNotes } = emergencyRecordOf(host).state.getState();
  const rules = z.object({
    contactLabel: textRule(t, { max: 80, optional: true }),
    phone: textRule(t, { max: 40, optional: true }).check(
      z.refine(text => text === '' || dialString(text) !== null, t('emergency.phoneInvalid'))
    ),
    medicalNotes: textRule(t, { max: 2000, optional: true }),
  });
  const form = useForm({
    resolver: zodResolver(rules),
    defaultValues: { contactLabel, phone, medicalNotes },
  });
  const { control } = form;

  return (
    <FormPage title={t('emergency.infoCard')} form={form} onSave={card => storeRecord(host, card)}>
      <Callout>{t('emergency.noPin')}</Callout>
      <TextField
        control={control}
        name="contactLabel"
        label={t('emergency.contactLabel')}
        autoCapitalize="words"
      />
      <TextField
        control={control}
        name="phone"
        label={t('emergency.phone')}
        hint={t('emergency.phoneHint')}
        inputMode="tel"
      />
      <TextField
        control={control}
        name="medicalNotes"
        label={t('emergency.medicalNotes')}
        hint={t('emergency.medicalNotesHint')}
        multiline
      />
    </FormPage>
  );
}
