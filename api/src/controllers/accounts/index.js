import { linksRouter } from "./links.js";
import { meRouter } from "./me.js";
import { passwordsRouter } from "./passwords.js";

export const accountRouters = [passwordsRouter, linksRouter, meRouter];
