import { CALLS } from "@mood-events/core";
import Mail from "lucide-react-native/icons/mail";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/Button";
import { Screen } from "@/components/Screen";
import { api } from "@/services/api";
import { startSession } from "@/stores/session";
import { EmailField, Failure, PasswordField } from "./fields";
import { LinkForm } from "./LinkForm";
import { useCallForm } from "./useCallForm";

/** `call` is "signUp" or "signIn". The way by link is a step of the same screen, so that the address never enters a route. */
function PasswordForm({ call }) {
  const { t, i18n } = useTranslation();
  const form = useCallForm(CALLS[call].input, { email: "", password: "" });
  const [byLink, setByLink] = useState(null);
  const enter = form.submit(async (values) => startSession(await api[call]({ ...values, language: i18n.language })));

  function leaveLink(email) {
    form.setValue("email", email);
    form.clearErrors();
    setByLink(null);
  }

  if (byLink) return <LinkForm {...byLink} email={form.getValues("email")} onBack={leaveLink} />;
  return (
    <Screen title={t(`account.${call}`)}>
      <EmailField form={form} enterKeyHint="next" submitBehavior="submit" onSubmitEditing={() => form.setFocus("password")} />
      <PasswordField form={form} isNew={call === "signUp"} onSubmitEditing={enter} />
      <Failure code={form.failure} />
      <Button label={t(`account.${call}`)} busy={form.busy} onPress={enter} />
      <Button variant="secondary" icon={Mail} label={t("account.byLink")} onPress={() => setByLink({ forgot: false })} />
      {call === "signIn" && <Button variant="quiet" label={t("account.forgot")} onPress={() => setByLink({ forgot: true })} />}
    </Screen>
  );
}

export const SignUpScreen = () => <PasswordForm call="signUp" />;

export const SignInScreen = () => <PasswordForm call="signIn" />;
