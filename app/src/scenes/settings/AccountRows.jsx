import LogOut from "lucide-react-native/icons/log-out";
import Trash from "lucide-react-native/icons/trash";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Row, Rows } from "@/components/Rows";
import { errorText } from "@/i18n";
import { confirm, toast } from "@/stores/notices";
import { unsentSaveCount } from "@/stores/saves";
import { deleteAccount, signOut, useProfile } from "@/stores/session";

export function AccountRows() {
  const { t } = useTranslation();
  const nickname = useProfile()?.nickname;
  const [deleting, setDeleting] = useState(false);

  const ask = (topic, values) =>
    confirm({
      title: t(`settings.${topic}.title`),
      message: t(`settings.${topic}.message`, values),
      confirmLabel: t(`settings.${topic}.confirm`),
      destructive: true,
    });

  async function leave() {
    const count = unsentSaveCount();
    if (count === 0 || (await ask("unsent", { count }))) await signOut();
  }

  async function remove() {
    if (!(await ask("delete"))) return;
    setDeleting(true);
    try {
      await deleteAccount();
      toast(t("settings.delete.done"));
    } catch (error) {
      toast(t("settings.delete.failed", { reason: errorText(error) }), { tone: "error" });
      setDeleting(false);
    }
  }

  return (
    <Rows title={t("settings.account", { nickname })}>
      <Row icon={LogOut} label={t("settings.signOut")} right={null} onPress={leave} />
      <Row icon={Trash} danger label={t("settings.delete.row")} right={null} disabled={deleting} onPress={remove} />
    </Rows>
  );
}
