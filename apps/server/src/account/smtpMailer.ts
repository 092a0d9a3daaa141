import { CODE_MINUTES } from '@vireo/contracts';
import { createTransport } from 'nodemailer';
import type { Mailer } from '../services';

const TIMEOUT_MS = 10_000;

export function createSmtpMailer(url: string, from: string): Mailer {
  const transport = createTransport({
    url,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  return {
    async sendCode(address, code) {
      await transport.sendMail({
        from,
        to: { name: '', address },
        subject: 'Your Vireo sign-in code',
        text: [
          `Your Vireo sign-in code is ${code}`,
          `It works once, for the next ${CODE_MINUTES} minutes.`,
          'If you did not ask for it, you can ignore this message.',
        ].join('\n\n'),
      });
    },
  };
}
