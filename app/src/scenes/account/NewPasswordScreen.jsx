import { CALLS } from "@mood-events/core";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/Button";
import { Screen } from "@/components/Screen";
import { Text } from "@/components/Text";
import { api } from "@/services/api";
import { toast } from "@/stores/notices";
import { closePasswordOffer, useSession } from "@/stores/session";
import { Failure, PasswordField } from "./fields";
import { useCallForm } from "./useCallForm";

export function NewPasswordScreen() {
  const { t } = useTranslation();
  const offer = useSession((session) => session.passwordOffer);
  const form = useCallForm(CALLS.setPassword.input, { password: "" });

  const save = form.submit(async (values) => {
    await api.setPassword(values);
    toast(t("account.newPassword.done"));
    closePasswordOffer();
  });

  return (
    <Screen back={false} title={t("account.newPassword.title")}>
      <Text>{t(offer === "revoked" ? "account.newPassword.revoked" : "account.newPassword.forgotten")}</Text>
      <PasswordField form={form} isNew label={t("account.fields.newPassword")} onSubmitEditing={save} />
      <Failure code={form.failure} />
      <Button label={t("account.newPassword.save")} busy={form.busy} onPress={save} />
      <Button variant="quiet" label={t("account.newPassword.skip")} onPress={closePasswordOffer} />
    </Screen>
  );
}
