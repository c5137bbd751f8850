import fs from "node:fs";
import path from "node:path";
import { createLog } from "../../src/log.js";
import { createMailer } from "../../src/third-parties/mail.js";
import { startApi } from "../support/api.js";
import { secretsIn, startMailServer } from "../support/mail-server.js";
import { startMailingApi } from "./support.js";

const PRODUCTION = { NODE_ENV: "production", PUBLIC_URL: "https://events.example.org", CLOCK: "", RATE_LIMITS: "on" };
const email = "posta@example.org";

let running;
afterEach(() => running.close());

const outboxOf = ({ config }) => path.join(config.dataDir, "outbox");

test("with no mail server, the mail goes to the outbox and is printed", async () => {
  const api = (running = await startApi());
  await api.visitor.requestLink({ email });
  const [file, ...others] = fs.readdirSync(outboxOf(api));
  const mail = fs.readFileSync(path.join(outboxOf(api), file), "utf8");
  expect([mail.split("\n")[0], others]).toEqual([`To: ${email}`, []]);
  expect(secretsIn(api.logged.join(""))).toEqual(secretsIn(mail));
  expect((await api.visitor.try.redeemLink(secretsIn(mail))).ok).toBe(true);
});

test("in production, links use PUBLIC_URL, and nothing is written down or printed", async () => {
  const api = (running = await startMailingApi(PRODUCTION));
  const { link, token, headers } = await api.mailTo(email);
  expect(link).toBe(`https://events.example.org/link#${token}`);
  expect(headers).toContain("From: Mood Events <no-reply@events.example.org>");
  expect([api.logged, fs.existsSync(outboxOf(api))]).toEqual([[], false]);
});

test("in production with no mail server, asking for a link is refused", async () => {
  const api = (running = await startApi(PRODUCTION));
  expect(await api.visitor.try.requestLink({ email })).toMatchObject({ status: 501, code: "no_mail", error: expect.stringContaining("SMTP_URL") });
  expect(api.logged.join("")).not.toContain("/link#");
  expect(fs.existsSync(outboxOf(api))).toBe(false);
});

test("in production, a login is not sent to a mail server that has no TLS", async () => {
  const server = (running = await startMailServer());
  const send = createMailer({ production: true, smtpUrl: server.url.replace("//", "//user:secret@") }, createLog());
  await expect(send({ to: email, subject: "Prova", text: "Prova" })).rejects.toMatchObject({ code: "ETLS" });
  expect(server.logins).toEqual([]);
});
