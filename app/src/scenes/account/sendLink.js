import { i18n } from "@/i18n";
import { api } from "@/services/api";

/** Asks for a link. Resolves to "sent", or to "pending" where no more are sent because the mailbox already has some that work. */
export const sendLink = ({ email, forgot }) =>
  api.requestLink({ email, language: i18n.language, forgot_password: forgot }).then(
    () => "sent",
    (error) => (error.code === "links_pending" ? "pending" : Promise.reject(error)),
  );
