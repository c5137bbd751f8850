// A mail server on this machine, which keeps what it is sent.
import { once } from "node:events";
import { text as readText } from "node:stream/consumers";
import { SMTPServer } from "smtp-server";

/** The link, its token and the code in the text of a mail. */
export function secretsIn(text) {
  const [link, token] = /^http\S+#(\S+)/m.exec(text);
  return { link, token, code: /^\d{4} \d{4}/m.exec(text)[0] };
}

function decode(message) {
  const end = message.indexOf("\r\n\r\n");
  const [headers, body] = [message.slice(0, end), message.slice(end + 4)];
  if (!/quoted-printable/i.test(headers)) return { headers, text: body };
  return { headers, text: decodeURIComponent(body.replaceAll("%", "%25").replaceAll("=\r\n", "").replaceAll("=", "%")) };
}

/** Gives `{url, mails, logins, close}`. A mail is `{to, headers, text, link, token, code}`. It has no TLS, and no mailbox named "nobody". */
export async function startMailServer() {
  const [mails, logins] = [[], []];
  const server = new SMTPServer({
    authOptional: true,
    allowInsecureAuth: true,
    disabledCommands: ["STARTTLS"],
    disableReverseLookup: true,
    onAuth({ username }, _session, done) {
      logins.push(username);
      done(null, { user: username });
    },
    onRcptTo: ({ address }, _session, done) => done(address.startsWith("nobody@") ? new Error(`No mailbox ${address}`) : null),
    async onData(stream, { envelope }, done) {
      const mail = decode(await readText(stream));
      mails.push({ to: envelope.rcptTo.map(({ address }) => address).join(), ...mail, ...secretsIn(mail.text) });
      done();
    },
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  return { url: `smtp://127.0.0.1:${server.server.address().port}`, mails, logins, close: () => new Promise((closed) => server.close(closed)) };
}
