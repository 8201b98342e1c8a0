import { createTransport } from 'nodemailer';

// Nodemailer's defaults are minutes long; the app's requests time out after 30 seconds.
const SMTP_TIMEOUT_MS = 10_000;

/** @returns {{ sendMail(mail: { to: string, subject: string, text: string, html: string }): Promise<unknown> }} */
export function createSmtpMailer({ smtpUrl, mailFrom }) {
  return createTransport(
    {
      url: smtpUrl,
      dnsTimeout: SMTP_TIMEOUT_MS,
      connectionTimeout: SMTP_TIMEOUT_MS,
      greetingTimeout: SMTP_TIMEOUT_MS,
      socketTimeout: SMTP_TIMEOUT_MS,
    },
    { from: mailFrom, headers: { 'Auto-Submitted': 'auto-generated' } },
  );
}
