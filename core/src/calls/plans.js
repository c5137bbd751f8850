import { z } from "zod";
import { LIMITS } from "../limits.js";
import { boundedText, Id, Nothing } from "../schemas/fields.js";

const Title = boundedText(1, LIMITS.planTitle, "bad_title");

export const planCalls = {
  createPlan: { route: "POST /v1/plans", summary: "Starts a Plan from an event", input: z.object({ event_id: Id, title: Title }), reply: Nothing },
};
