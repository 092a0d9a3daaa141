import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod/mini';
import { Button, type TextBoxProps } from '../controls';
import { TextField } from '../forms';

interface Props extends Omit<TextBoxProps, 'aria-label'> {
  label: string;
  hint: string;
  initial?: string;
  /** The server's own rule, which also tidies what was typed. */
  rule: z.ZodMiniType<string, string>;
  ruleText: string;
  action: string;
  /** Resolves to what went wrong, if anything did. */
  onAnswer(answer: string): Promise<string | null>;
}

/** One field and the button that sends it. */
export function SignInStep(props: Props): ReactNode {
  const { initial = '', rule, ruleText, action, onAnswer, ...field } = props;
  const answerRule = z.string().check(z.refine(typed => rule.safeParse(typed).success, ruleText));
  const { control, handleSubmit, setError, formState } = useForm({
    defaultValues: { answer: initial },
    resolver: zodResolver(z.object({ answer: answerRule })),
  });
  const { isSubmitting } = formState;

  const send = handleSubmit(async ({ answer }) => {
    const message = await onAnswer(rule.parse(answer));
    if (message !== null) setError('answer', { message });
  });
  const submit = (): void => void (isSubmitting || send());

  return (
    <>
      <TextField
        {...field}
        control={control}
        name="answer"
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={submit}
      />
      <Button tone="primary" label={action} disabled={isSubmitting} onSelect={submit} />
    </>
  );
}
