// Readies the checkout for `npm pack`, for an install from a git address, and for the browser tests.
import { buildWeb } from "./build-web.js";
import { install } from "./install.js";

install();
buildWeb();
