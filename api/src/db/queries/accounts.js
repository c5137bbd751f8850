import { eq, sql } from "drizzle-orm";
import { italianIso } from "#core";
import { accounts, profiles } from "../schema/index.js";

/** Whatever depends on an address's links, password or sessions takes turns, until the transaction ends. The address need have no account. */
export const lockAddress = (tx, email) => tx.execute(sql`select pg_advisory_xact_lock(hashtextextended(${`address ${email}`}, 0))`);

/** Returns the new account's id, or undefined where the address already has an account. */
export async function createAccount(tx, { language, ...credentials }) {
  const [account] = await tx.insert(accounts).values(credentials).onConflictDoNothing().returning({ id: accounts.id });
  if (account) await tx.insert(profiles).values({ id: account.id, language });
  return account?.id;
}

export const findAccount = async (tx, email) => (await tx.select().from(accounts).where(eq(accounts.email, email)))[0];

export const findEmail = async (tx, userId) => (await tx.select({ email: accounts.email }).from(accounts).where(eq(accounts.id, userId)))[0]?.email;

export const updateAccount = (tx, userId, changes) => tx.update(accounts).set(changes).where(eq(accounts.id, userId));

export const deleteAccount = (tx, userId) => tx.delete(accounts).where(eq(accounts.id, userId));

export const findNicknameHolder = async (tx, nickname) =>
  (await tx.select({ id: profiles.id }).from(profiles).where(eq(profiles.nickname, nickname)))[0]?.id;

const toProfile = ([row]) => row && { ...row, created_at: italianIso(row.created_at) };

export const findProfile = (tx, userId) => tx.select().from(profiles).where(eq(profiles.id, userId)).then(toProfile);

export const updateProfile = (tx, userId, changes) =>
  Object.keys(changes).length ? tx.update(profiles).set(changes).where(eq(profiles.id, userId)).returning().then(toProfile) : findProfile(tx, userId);
