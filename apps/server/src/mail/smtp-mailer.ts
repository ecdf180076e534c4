import nodemailer from 'nodemailer';
import type { Mailer } from './mailer.ts';

/** A student is waiting on the reply, and nodemailer's own timeouts run to minutes. */
const SILENCE_MS = 8_000;

export interface SmtpSettings {
  url: string;
  from: string;
  silenceMs?: number;
}

export function createSmtpMailer({ url, from, silenceMs = SILENCE_MS }: SmtpSettings): Mailer {
  const transport = nodemailer.createTransport({
    url,
    // A password never travels in clear.
    requireTLS: new URL(url).password !== '',
    dnsTimeout: silenceMs,
    connectionTimeout: silenceMs,
    greetingTimeout: silenceMs,
    socketTimeout: silenceMs,
  });
  return {
    async send({ to, subject, text }) {
      await transport.sendMail({ from, to: { name: '', address: to }, subject, text });
    },
  };
}
