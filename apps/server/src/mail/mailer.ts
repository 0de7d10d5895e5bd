import { createTransport } from 'nodemailer';

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export type Mailer = (mail: Mail) => Promise<void>;

/** Mails go one at a time, and by default the library waits ten minutes on a server that has gone quiet. */
const TIMEOUTS = { connectionTimeout: 15_000, greetingTimeout: 15_000, socketTimeout: 30_000 };

export function smtpMailer(url: string, from: string): Mailer {
  const transport = createTransport({ url, ...TIMEOUTS }, { from });
  return async (mail) => void (await transport.sendMail(mail));
}

/** For the demo alone, which has no mail server. */
export const consoleMailer: Mailer = async ({ to, subject, text }) => {
  console.log(`\nE-mail para ${to}: ${subject}\n${text}\n`);
};
