import { LIMITS } from "#core";

const WORDS = {
  it: {
    signIn: { subject: "Il tuo link per entrare in Mood Events", open: "Apri questo link per entrare in Mood Events:" },
    password: { subject: "Scegli una nuova password per Mood Events", open: "Apri questo link per entrare e scegliere una nuova password:" },
    code: "Su un altro dispositivo, scrivi invece questo codice nell'app:",
    terms: `Link e codice valgono ${LIMITS.linkMinutes} minuti e funzionano una volta sola. Non darli a nessuno.`,
    unasked: "Se non li hai chiesti tu, ignora questo messaggio.",
  },
  en: {
    signIn: { subject: "Your link to sign in to Mood Events", open: "Open this link to sign in to Mood Events:" },
    password: { subject: "Choose a new password for Mood Events", open: "Open this link to sign in and choose a new password:" },
    code: "On another device, type this code in the app instead:",
    terms: `The link and the code last ${LIMITS.linkMinutes} minutes and work once. Give them to nobody.`,
    unasked: "If you did not ask for them, ignore this message.",
  },
};

/** The token is in the fragment, which browsers send neither to a server nor in a Referer. */
export function linkMail({ email, language, forgot_password, origin, token, code }) {
  const words = WORDS[language];
  const { subject, open } = forgot_password ? words.password : words.signIn;
  const paragraphs = [open, `${origin}/link#${token}`, words.code, code.match(/.{1,4}/g).join(" "), `${words.terms}\n${words.unasked}`];
  return { to: email, subject, text: `${paragraphs.join("\n\n")}\n` };
}
