// What an operator says of a source, on the command line or in the sources file. Every user is shown these.
import { z } from "zod";

const LONGEST_LABEL = 120;

const Label = z
  .string("must be text")
  .trim()
  .min(1, "must not be empty")
  .max(LONGEST_LABEL, `must have at most ${LONGEST_LABEL} characters`)
  .regex(/^[^\p{Cc}\p{Cs}]*$/u, "must be one line of text");

export const WebAddress = z.url({ protocol: /^https?$/, error: "must be an address that starts with https:// or http://" });

export const SOURCE_FIELDS = { name: Label, licence: Label.optional(), site: WebAddress.optional() };
