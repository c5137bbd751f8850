// Transactions on a node-postgres pool, which is how both engines are reached.
import { drizzle } from "drizzle-orm/node-postgres";
import pg from "pg";

// Requests use a few dozen statements. The cap is for those whose text grows with a list.
const PREPARED_STATEMENTS = 400;

export async function withConnection(pool, work) {
  const client = await pool.connect();
  try {
    return await work(client);
  } finally {
    client.release();
  }
}

/** Drizzle on a connection that names each statement, so that the database parses and plans it once. */
function preparing(client) {
  const names = new Map();
  function query(statement, values) {
    if (!names.has(statement.text) && names.size < PREPARED_STATEMENTS) names.set(statement.text, `s${names.size}`);
    return client.query({ ...statement, name: names.get(statement.text) }, values);
  }
  return drizzle({ client: { query } });
}

// Drizzle's own transaction keeps a pooled connection when BEGIN fails, and needs one more round trip to set a role.
const transact = (pool, begin, handleOf, work) =>
  withConnection(pool, async (client) => {
    try {
      await client.query(begin);
      const result = await work(handleOf(client));
      if ((await client.query("COMMIT")).command !== "COMMIT") throw new Error("A statement failed, so its transaction was undone.");
      return result;
    } catch (error) {
      await client.query("ROLLBACK").catch(() => {});
      throw error;
    }
  });

export const asOwner = (pool, work) => transact(pool, "BEGIN", drizzle, work);

const handles = new WeakMap();
const handleOf = (client) => handles.get(client) ?? handles.set(client, preparing(client)).get(client);

export const asRole = (pool, role, userId, work) =>
  transact(pool, `BEGIN; SET LOCAL ROLE ${role}; SET LOCAL mood.user_id = ${pg.escapeLiteral(userId ?? "")}`, handleOf, work);
