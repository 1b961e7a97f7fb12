import nodemailer from 'nodemailer';

export type Mailer = (letter: { to: string; code: string; minutes: number }) => Promise<void>;
export type SmtpSettings = { url: string; from: string };

export const terminalMailer: Mailer = async ({ to, code }) => console.log(`Sign-in code for ${to}: ${code}`);

// The phone stops waiting after 15 seconds.
const PATIENCE = { connectionTimeout: 6000, greetingTimeout: 6000, socketTimeout: 12_000 };

export function smtpMailer({ url, from }: SmtpSettings): Mailer {
  const transport = nodemailer.createTransport({ url, ...PATIENCE });
  return async ({ to, code, minutes }) => {
    await transport.sendMail({
      from,
      to: { name: '', address: to },
      subject: `${code} is your Pilfer code`,
      text: `Your Pilfer sign-in code is ${code}.\n\nIt works once, for ${minutes} minutes. If you did not ask for it, ignore this message.\n`,
    });
  };
}
