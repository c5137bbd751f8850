import { randomUUID } from "node:crypto";
import fs from "node:fs/promises";
import path from "node:path";

// The caller is waiting, and the app gives up after eight seconds.
const WAIT_MS = 6000;

function bySmtp({ smtpUrl, mailFrom, publicUrl, production }) {
  const from = mailFrom ?? `Mood Events <no-reply@${publicUrl ? new URL(publicUrl).hostname : "localhost"}>`;
  const options = {
    url: smtpUrl,
    // A login never travels in the clear.
    requireTLS: production && Boolean(new URL(smtpUrl).username),
    dnsTimeout: WAIT_MS,
    connectionTimeout: WAIT_MS,
    greetingTimeout: WAIT_MS,
    socketTimeout: WAIT_MS,
  };
  let transport;
  return async (mail) => {
    const { createTransport } = await import("nodemailer");
    transport ??= createTransport(options);
    await transport.sendMail({ from, ...mail, headers: { "Auto-Submitted": "auto-generated" } });
  };
}

function toOutbox({ dataDir }, log) {
  const outbox = path.join(dataDir, "outbox");
  return async ({ to, subject, text }) => {
    const file = path.join(outbox, `${Date.now()}-${randomUUID()}.txt`);
    await fs.mkdir(outbox, { recursive: true, mode: 0o700 });
    await fs.writeFile(file, `To: ${to}\nSubject: ${subject}\n\n${text}`, { mode: 0o600 });
    log.info(`With no SMTP_URL, this mail went to ${file}:\n\n${text}`);
  };
}

/** Gives `send({to, subject, text})`, or null in production with no mail server, where nothing may be written down or printed. */
export function createMailer(config, log) {
  if (config.smtpUrl) return bySmtp(config);
  return config.production ? null : toOutbox(config, log);
}
