// The operator's own language model, through the chat completions call that llama.cpp and Ollama share.
import { z } from "zod";
import { bodyWithin } from "./body.js";

const MAX_REPLY_BYTES = 64 * 1024;
const MAX_TOKENS = 500;

/** Its message is fixed words, safe to log. `unreachable` means that the model never saw the question. */
export class ModelError extends Error {
  constructor(message, { unreachable = false } = {}) {
    super(message);
    this.unreachable = unreachable;
  }
}

const Completion = z.object({
  choices: z.array(z.object({ finish_reason: z.string().nullish(), message: z.object({ content: z.string() }) })).min(1),
});

/** The address may be the server's root, its `/v1`, or the call itself. */
function endpointOf(address) {
  const url = new URL(address);
  url.pathname = `${url.pathname.replace(/(\/v1(\/chat\/completions)?)?\/?$/, "")}/v1/chat/completions`;
  const headers = { "content-type": "application/json" };
  // fetch refuses an address that holds a password.
  if (url.username) headers.authorization = `Basic ${Buffer.from(decodeURIComponent(`${url.username}:${url.password}`)).toString("base64")}`;
  url.username = url.password = "";
  return { url, headers };
}

async function bodyOf(response) {
  if (!response.ok) throw new ModelError(`it answered with status ${response.status}`);
  const bytes = await bodyWithin(response, MAX_REPLY_BYTES);
  if (!bytes) throw new ModelError(`its reply is larger than ${MAX_REPLY_BYTES / 1024} KB`);
  return bytes.toString();
}

function parse(schema, text, fault) {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    throw new ModelError(fault);
  }
}

const unfenced = (text) =>
  text
    .trim()
    .replace(/^```(?:json)?/i, "")
    .replace(/```$/, "");

/** Gives `ask`, which resolves to the model's answer in the shape of the zod `schema`, or throws a ModelError. */
export function languageModel({ address, model, timeoutMs }) {
  const { url, headers } = endpointOf(address);

  async function post(body, stopped) {
    const request = new AbortController();
    const abort = () => request.abort();
    const timer = setTimeout(abort, timeoutMs);
    stopped.addEventListener("abort", abort);
    try {
      stopped.throwIfAborted();
      return await bodyOf(await fetch(url, { method: "POST", headers, body: JSON.stringify(body), redirect: "manual", signal: request.signal }));
    } catch (error) {
      stopped.throwIfAborted();
      if (error instanceof ModelError) throw error;
      if (request.signal.aborted) throw new ModelError(`it did not answer within ${timeoutMs / 1000} s`);
      const { code = "network error", syscall } = error.cause ?? {};
      throw new ModelError(`the connection failed (${code})`, { unreachable: ["connect", "getaddrinfo"].includes(syscall) });
    } finally {
      clearTimeout(timer);
      stopped.removeEventListener("abort", abort);
      abort();
    }
  }

  return async function ask({ instructions, text, schema, signal }) {
    const body = {
      model,
      messages: [
        { role: "system", content: instructions },
        { role: "user", content: text },
      ],
      // llama.cpp ignores a schema that is not nested in this way.
      response_format: { type: "json_schema", json_schema: { name: "answer", strict: true, schema: z.toJSONSchema(schema) } },
      max_tokens: MAX_TOKENS,
      // Above zero, so that a second try can differ from a refused first one.
      temperature: 0.3,
    };
    const [choice] = parse(Completion, await post(body, signal), "its reply is not a chat completion").choices;
    if (choice.finish_reason === "length") throw new ModelError("its answer was cut off");
    return parse(schema, unfenced(choice.message.content), "its answer is not the JSON that was asked for");
  };
}
