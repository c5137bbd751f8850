import { refusalOfQuery } from "../../src/db/failures.js";

const failedQuery = (message, fields) => new Error("Failed query", { cause: Object.assign(new Error(message), fields) });

test.each([
  ["getaddrinfo ENOTFOUND postgres", { code: "ENOTFOUND" }, "unavailable"],
  ["Connection terminated unexpectedly", {}, "unavailable"],
  ["timeout exceeded when trying to connect", {}, "unavailable"],
  ["plan_full", { code: "P0001" }, "plan_full"],
  ["violates foreign key", { code: "23503", constraint: "saved_events_user_id_profiles_id_fk" }, "signed_out"],
  ["violates row-level security", { code: "42501", routine: "ExecWithCheckOptions" }, "no_access"],
  ["permission denied for table plans", { code: "42501", routine: "aclcheck_error" }, undefined],
  ["constructor", { code: "P0001" }, undefined],
])("%s, with %j, gives %s", (message, fields, code) => expect(refusalOfQuery(failedQuery(message, fields))?.code).toBe(code));
