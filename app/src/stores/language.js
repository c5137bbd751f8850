import { Language } from "@mood-events/core";
import { i18n } from "@/i18n";
import { readStored, writeStored } from "@/services/storage";

const KEY = "language";

/** The language of this device. A member's is changed through their profile, which calls this. */
export async function setLanguage(language) {
  if (language === i18n.language) return;
  await Promise.all([i18n.changeLanguage(language), writeStored(KEY, language)]);
}

export async function restoreLanguage() {
  const language = await readStored(KEY, Language);
  if (language) await i18n.changeLanguage(language);
}
