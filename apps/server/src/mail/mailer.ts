import { createTransport } from 'nodemailer';

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export type Mailer = (mail: Mail) => Promise<void>;

export function smtpMailer(url: string, from: string): Mailer {
  const transport = createTransport(url, { from });
  return async (mail) => void (await transport.sendMail(mail));
}

/** For the demo alone, which has no mail server. */
export const consoleMailer: Mailer = async ({ to, subject, text }) => {
  console.log(`\nE-mail para ${to}: ${subject}\n${text}\n`);
};
