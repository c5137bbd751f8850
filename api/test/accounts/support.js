import { sql } from "drizzle-orm";
import { CALLS } from "#core";
import { startApi } from "../support/api.js";
import { clientFor } from "../support/client.js";
import { startMailServer } from "../support/mail-server.js";

/** The API with a mail server of its own. */
export async function startMailingApi(settings) {
  const mailServer = await startMailServer();
  const api = await startApi({ SMTP_URL: mailServer.url, ...settings });
  return {
    ...api,
    mails: mailServer.mails,
    /** Asks for a link, and gives the mail. */
    async mailTo(email, fields) {
      await api.visitor.requestLink({ email, ...fields });
      return mailServer.mails.at(-1);
    },
    /** The client of a sign-in's reply. */
    as: ({ token }) => clientFor(api.url, token),
    close: () => api.close().then(mailServer.close),
  };
}

export const query = async (api, statement) => (await api.db.asOwner((tx) => tx.execute(statement))).rows;

/** The tables that hold any of these texts in any column, out of all that the catalog lists. */
export async function tablesHolding(api, texts) {
  const tables = await query(
    api,
    sql`select schemaname, tablename from pg_tables where schemaname not in ('pg_catalog', 'information_schema') order by tablename`,
  );
  const holding = [];
  for (const { schemaname, tablename } of tables) {
    const rows = await query(api, sql`select whole::text from ${sql.identifier(schemaname)}.${sql.identifier(tablename)} as whole`);
    if (rows.some(({ whole }) => texts.some((text) => whole.includes(text)))) holding.push(tablename);
  }
  return holding;
}

/** A POST with headers of the test's choosing. */
export async function post(api, name, input, headers) {
  const reply = await fetch(api.url + CALLS[name].path, { method: "POST", headers, body: JSON.stringify(input) });
  return { status: reply.status, retryAfter: reply.headers.get("retry-after"), ...JSON.parse(await reply.text()) };
}

export const otherThan = (code) => (code.startsWith("0") ? "1" : "0") + code.slice(1);
