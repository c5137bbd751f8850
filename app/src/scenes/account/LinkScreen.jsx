import { LIMITS } from "@mood-events/core";
import MailCheck from "lucide-react-native/icons/mail-check";
import MailX from "lucide-react-native/icons/mail-x";
import { useCallback, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/Button";
import { Screen } from "@/components/Screen";
import { EmptyState, Pending } from "@/components/States";
import { i18n } from "@/i18n";
import { api } from "@/services/api";
import { openInApp, useMailedToken } from "@/services/mailedLink";
import { currentUserId, startSession } from "@/stores/session";
import { useServerData } from "@/stores/useServerData";
import { colors } from "@/theme/tokens";
import { Failure } from "./fields";
import { LinkForm } from "./LinkForm";

/** Opening a link spends nothing, so a mail scanner cannot. It names the address, so nobody is led into someone else's account. */
function Landing({ token, onEntered }) {
  const { t } = useTranslation();
  const { data: link, error, reload } = useServerData(useCallback(() => api.readLink({ token }), [token]));
  const [tap, setTap] = useState({ busy: false, error: null });
  const [askingAgain, setAskingAgain] = useState(false);

  const language = link?.language;
  useEffect(() => {
    if (language && !currentUserId()) i18n.changeLanguage(language);
  }, [language]);

  async function enter() {
    setTap({ busy: true, error: null });
    try {
      await startSession(await api.redeemLink({ token }));
      onEntered();
    } catch (failure) {
      setTap({ busy: false, error: failure });
    }
  }

  function content() {
    if (error?.refused || tap.error?.refused)
      return (
        <EmptyState
          icon={MailX}
          tint={colors.warning}
          title={t("account.landing.spent")}
          message={t("account.landing.spentWhy", { minutes: LIMITS.linkMinutes })}
        >
          <Button label={t("account.link.sendNew")} onPress={() => setAskingAgain(true)} />
        </EmptyState>
      );
    if (!link) return <Pending error={error} onRetry={reload} />;
    return (
      <EmptyState icon={MailCheck} title={t("account.landing.signInAs")} message={link.email}>
        <Failure code={tap.error} />
        <Button label={t("account.signIn")} busy={tap.busy} onPress={enter} />
        {openInApp && <Button variant="quiet" label={t("account.landing.openApp")} onPress={() => openInApp(token)} />}
      </EmptyState>
    );
  }

  if (askingAgain) return <LinkForm email={link?.email} onBack={() => setAskingAgain(false)} onEntered={onEntered} />;
  return <Screen title={t("account.link.title")}>{content()}</Screen>;
}

export function LinkScreen({ route, navigation }) {
  const token = useMailedToken(route) ?? "";
  // The stack changes by itself for a visitor, but not for someone who was signed in already.
  const leave = () => navigation.isFocused() && navigation.canGoBack() && navigation.popToTop();
  return <Landing key={token} token={token} onEntered={leave} />;
}
