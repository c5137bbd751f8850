import { hash } from "node:crypto";
import bcrypt from "bcrypt";

const COST = 11;

// bcrypt reads only 72 bytes, so it is given a digest of the whole password.
const digest = (password) => hash("sha256", password.normalize("NFKC"), "base64");

export const hashPassword = (password) => bcrypt.hash(digest(password), COST);

/** With no hash it takes as long, so that timing does not tell which addresses have accounts. */
export const checkPassword = (password, passwordHash) =>
  passwordHash ? bcrypt.compare(digest(password), passwordHash) : hashPassword(password).then(() => false);
