import { hash, randomInt, scrypt } from "node:crypto";
import { promisify } from "node:util";
import bcrypt from "bcrypt";
import { LIMITS } from "#core";

const COST = 11;

// bcrypt reads only 72 bytes, so it is given a digest of the whole password.
const digest = (password) => hash("sha256", password.normalize("NFKC"), "base64");

export const hashPassword = (password) => bcrypt.hash(digest(password), COST);

/** With no hash it takes as long, so that timing does not tell which addresses have accounts. */
export const checkPassword = (password, passwordHash) =>
  passwordHash ? bcrypt.compare(digest(password), passwordHash) : hashPassword(password).then(() => false);

export const newCode = () => String(randomInt(10 ** LIMITS.codeDigits)).padStart(LIMITS.codeDigits, "0");

/** Codes are few, so a fast hash would hide none. Salted with the address, one hash serves however many links it has. */
export const hashCode = async (email, code) => (await promisify(scrypt)(code, email, 32)).toString("base64url");
