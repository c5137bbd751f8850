import { createHash } from "node:crypto";
import { READ_LIMITS } from "./limits.js";

const digest = (text) => createHash("sha256").update(text).digest("hex").slice(0, 20);

/** A source's own id, or its digest where the id is too long or too odd to store. */
export const storableId = (id) => (id.length > READ_LIMITS.id || /[\p{Cc}\p{Cs}]/u.test(id) ? digest(id) : id);

/** The id of a listing that has none. It holds for as long as these parts do, whatever their case and punctuation. */
export const derivedId = (parts) => digest(parts.map((part) => (part ?? "").toLowerCase().replace(/[^\p{L}\d]+/gu, "")).join("|"));
