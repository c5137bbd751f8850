import express from "express";
import { CALLS, checkInput, refusal } from "#core";
import { readBody } from "../middlewares/input.js";
import { sendData } from "../middlewares/reply.js";
import { bearerToken } from "../middlewares/session.js";

/**
 * An Express router for some of core's CALLS. Each handler, named after its call, gets `{input, member, req, res}` with the input
 * checked and the member signed in, and returns the reply's data.
 */
export function routerFor({ authenticate }, handlers) {
  const router = express.Router();
  for (const [name, handler] of Object.entries(handlers)) {
    const call = CALLS[name];
    const hasBody = call.method !== "GET";
    router[call.method.toLowerCase()](call.path, hasBody ? [readBody] : [], async (req, res) => {
      const member = call.public ? null : await authenticate(bearerToken(req));
      if (Array.isArray(req.body)) throw refusal("bad_json");
      const input = checkInput(call.input, { ...(hasBody ? req.body : req.query), ...req.params });
      sendData(res, (await handler({ input, member, req, res })) ?? {});
    });
  }
  return router;
}
