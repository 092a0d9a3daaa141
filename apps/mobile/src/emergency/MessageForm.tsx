import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';
import { Callout, FormPage, TextField, textRule } from '../forms';
import { useService } from '../host';
import { PictureField } from '../picture-choice';
import { newId } from '../storage';
import { emergencyMessagesOf, useEmergencyMessages } from './messages';
import { CALL_CAREGIVER } from './record';

/** Edits a message, or without an id adds one. */
export function MessageForm({ messageId }: { messageId?: string }): ReactNode {
  const { t } = useTranslation();
  const { put, remove } = useService(emergencyMessagesOf);
  const messages = useEmergencyMessages();
  const [id] = useState(() => messageId ?? newId());
  const stored = messages.find(message => message.id === messageId);
  const form = useForm({
    resolver: zodResolver(
      z.object({ text: textRule(t, { max: 100 }), pictureId: z.nullable(z.string()) })
    ),
    defaultValues: { text: stored?.text ?? '', pictureId: stored?.pictureId ?? null },
  });
  const deletion = stored && {
    question: t('emergency.deleteQuestion'),
    body: stored.text,
    onDelete: () => remove(id),
  };

  return (
    <FormPage
      title={t(messageId ? 'emergency.editMessage' : 'emergency.addMessage')}
      form={form}
      onSave={values => put({ id, ...values })}
      deletion={messages.length > 1 ? deletion : undefined}
    >
      {id === CALL_CAREGIVER && <Callout>{t('emergency.offersToDial')}</Callout>}
      <TextField control={form.control} name="text" label={t('emergency.message')} />
      <PictureField
        control={form.control}
        name="pictureId"
        searchHint={form.watch('text')}
        followsHint
      />
    </FormPage>
  );
}
