import nodemailer from 'nodemailer';

const LOOPBACK = /^(localhost|127(\.\d+){3}|\[::1\])$/;
const PATIENCE_MS = 15_000;

export function createMailer({ SMTP_URL, MAIL_FROM }) {
  const url = new URL(SMTP_URL);
  url.searchParams.set(LOOPBACK.test(url.hostname) ? 'ignoreTLS' : 'requireTLS', true);
  for (const name of ['connectionTimeout', 'greetingTimeout', 'socketTimeout']) url.searchParams.set(name, PATIENCE_MS);
  return nodemailer.createTransport(url.href, { from: MAIL_FROM });
}
