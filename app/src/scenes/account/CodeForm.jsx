import { CALLS, LIMITS } from "@mood-events/core";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { Screen } from "@/components/Screen";
import { Text } from "@/components/Text";
import { ApiError, api } from "@/services/api";
import { startSession } from "@/stores/session";
import { Failure, Field } from "./fields";
import { sendLink } from "./sendLink";
import { useCallForm } from "./useCallForm";

// The limit on codes can last a day, and the link is not held to it.
const redeem = (values) =>
  api.redeemCode(values).catch((error) => Promise.reject(error.code === "rate_limited" ? new ApiError(error.status, "too_many_codes") : error));

export function CodeForm({ email, forgot, outcome, onBack, onEntered }) {
  const { t } = useTranslation();
  const form = useCallForm(CALLS.redeemCode.input, { email, code: "" });
  const [news, setNews] = useState(outcome);
  const [resending, setResending] = useState(false);

  const enter = form.submit(async (values) => {
    await startSession(await redeem(values));
    onEntered?.();
  });

  async function resend() {
    setResending(true);
    await form.attempt(async () => setNews((await sendLink({ email, forgot })) === "sent" ? "resent" : "pending"));
    setResending(false);
  }

  return (
    <Screen title={t("account.code.title")} onBack={onBack}>
      <Card tone="notice" role="status">
        <Text tone="heading">{t(`account.code.${news}`, { email, minutes: LIMITS.linkMinutes })}</Text>
      </Card>
      <Field
        form={form}
        name="code"
        inputMode="numeric"
        autoComplete="one-time-code"
        enterKeyHint="go"
        hint={t("account.code.hint", { digits: LIMITS.codeDigits })}
        onSubmitEditing={enter}
      />
      <Failure code={form.failure} />
      <Button label={t("account.signIn")} busy={form.busy} onPress={enter} />
      <Button variant="quiet" label={t("account.link.sendNew")} busy={resending} onPress={resend} />
    </Screen>
  );
}
