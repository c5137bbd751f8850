// A stand-in for the operator's language model. It speaks the chat completions call, and writes nothing of its own.
import { once } from "node:events";
import http from "node:http";
import { json } from "node:stream/consumers";

export const completion = (content, finish_reason = "stop") => ({ choices: [{ index: 0, finish_reason, message: { role: "assistant", content } }] });

/** A good reply that holds these summaries. */
export const answer = (summaries) => ({ body: completion(JSON.stringify(summaries)) });

export const refusal = (status) => ({ status, body: { error: { message: "The stand-in refuses.", type: "server_error", code: status } } });

/** The summaries that it gives unless told otherwise. They quote the description's opening, so a test can tell which one they came from. */
export function standInSummaries(description) {
  const opening = description.split(/\s+/).slice(0, 3).join(" ");
  return { it: `In breve: ${opening}`, en: `In short: ${opening}` };
}

/**
 * Gives `{url, requests, close}`. `reply(description)` gives or promises `{status, headers, body}`, where a body that is not a string is
 * sent as JSON. Each request is kept as `{path, headers, body, description}`.
 */
export async function startModelServer(reply = (description) => answer(standInSummaries(description)), port = 0) {
  const requests = [];
  const server = http.createServer(async (request, response) => {
    const sent = await json(request).catch(() => null);
    const description = sent?.messages.at(-1).content;
    requests.push({ path: request.url, headers: request.headers, body: sent, description });
    const understood = request.url.endsWith("/v1/chat/completions") && sent?.response_format?.json_schema?.schema;
    const { status = 200, headers, body } = understood ? await reply(description) : refusal(400);
    response.writeHead(status, { "content-type": "application/json", ...headers }).end(typeof body === "string" ? body : JSON.stringify(body));
  });
  await once(server.listen(port, "127.0.0.1"), "listening");
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    requests,
    close: () => new Promise((closed) => server.close(closed).closeAllConnections()),
  };
}
