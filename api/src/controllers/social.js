import { friendsRouter } from "./friends.js";
import { membersRouter } from "./members.js";
import { messagesRouter } from "./messages.js";
import { plansRouter } from "./plans.js";
import { proposalsRouter } from "./proposals.js";
import { usersRouter } from "./users.js";

export const socialRouters = [usersRouter, friendsRouter, plansRouter, membersRouter, proposalsRouter, messagesRouter];
