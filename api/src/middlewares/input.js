import express from "express";
import { LIMITS } from "#core";

/** Bodies are JSON whatever their Content-Type says, so that none is silently ignored. */
export const readBody = express.json({ limit: LIMITS.bodyBytes, type: () => true });
