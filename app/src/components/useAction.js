import { useState } from "react";
import { errorText } from "@/i18n";
import { toast } from "@/stores/notices";

/** Gives `[run, busy]`. `run(action)` awaits the action, says why in a toast if it fails, and resolves to whether it worked. */
export function useAction() {
  const [busy, setBusy] = useState(false);
  async function run(action) {
    setBusy(true);
    try {
      await action();
      return true;
    } catch (error) {
      toast(errorText(error), { tone: "error" });
      return false;
    } finally {
      setBusy(false);
    }
  }
  return [run, busy];
}
