import { useTranslation } from "react-i18next";
import { Screen } from "@/components/Screen";

export function WelcomeScreen() {
  const { t } = useTranslation();
  return <Screen back={false} title={t("common.appName")} />;
}
