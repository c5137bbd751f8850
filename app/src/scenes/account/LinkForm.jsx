import { CALLS } from "@mood-events/core";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/Button";
import { Screen } from "@/components/Screen";
import { Text } from "@/components/Text";
import { CodeForm } from "./CodeForm";
import { EmailField, Failure } from "./fields";
import { sendLink } from "./sendLink";
import { useCallForm } from "./useCallForm";

/** Asks for a link, then for its code. `onBack` gets the address as it was typed. */
export function LinkForm({ email = "", forgot = false, onBack, onEntered }) {
  const { t } = useTranslation();
  const form = useCallForm(CALLS.requestLink.input, { email });
  const [mail, setMail] = useState(null);
  const send = form.submit(async (values) => setMail({ email: values.email, outcome: await sendLink({ email: values.email, forgot }) }));

  if (mail) return <CodeForm {...mail} forgot={forgot} onBack={() => setMail(null)} onEntered={onEntered} />;
  return (
    <Screen title={t(forgot ? "account.forgot" : "account.link.title")} onBack={() => onBack(form.getValues("email"))}>
      <Text>{t(forgot ? "account.link.forgotIntro" : "account.link.intro")}</Text>
      <EmailField form={form} enterKeyHint="send" onSubmitEditing={send} />
      <Failure code={form.failure} />
      <Button label={t("account.link.send")} busy={form.busy} onPress={send} />
    </Screen>
  );
}
