import { useState } from "react";
import { errorText, i18n } from "@/i18n";
import { toast } from "@/stores/notices";
import { updateProfile } from "@/stores/session";

/** Gives `change(value)` for one field of the Profile, and whether one is on its way. A setting shows only what the server has agreed to. */
export function useProfileChange(field) {
  const [busy, setBusy] = useState(false);

  async function change(value) {
    setBusy(true);
    await updateProfile({ [field]: value }).catch((error) => toast(i18n.t("settings.notSaved", { reason: errorText(error) }), { tone: "error" }));
    setBusy(false);
  }
  return [change, busy];
}
