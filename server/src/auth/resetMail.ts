import { randomInt } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { createTransport } from 'nodemailer';
import { HOUR_MS } from '../durations';
import type { Services } from '../services';
import { countAttempt } from './attempts';
import { createResetLink } from './resetLinks';

const SMTP_TIMEOUT_MS = 30_000;

const mailText = (link: string): string => `Open this link to choose a new Class Notes password:

${link}

It works once, within the next hour, and signs you out on all your devices.
If you did not ask for it, you can ignore this message.
`;

/** Never await this in a request: how long it takes tells whether the address has an account. */
export async function mailResetLink(services: Services, email: string): Promise<void> {
  const { mail } = services.config;
  if (!mail) return;
  // At an unforeseeable moment, so that the work cannot be timed through the next request either.
  await sleep(randomInt(50, 500));
  const { isOver } = await countAttempt(services, { key: `mails to ${email}`, most: 5, windowMs: HOUR_MS });
  const link = isOver ? undefined : await createResetLink(services, email);
  if (!link) return;

  const transport = createTransport({
    url: mail.smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  await transport.sendMail({
    from: mail.from,
    to: { name: '', address: email },
    subject: 'Reset your Class Notes password',
    text: mailText(link),
  });
}
