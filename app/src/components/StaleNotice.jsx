import { useTranslation } from "react-i18next";
import { useOnline } from "@/services/network";
import { Button } from "./Button";
import { Card } from "./Card";
import { Text } from "./Text";

/** Says that what is on screen could not be brought up to date. Offline, the banner has said so already. */
export function StaleNotice({ error, onRetry }) {
  const { t } = useTranslation();
  if (!useOnline() || !error) return null;
  return (
    <Card tone="error" role="alert" className="flex-row items-center gap-2 py-1">
      <Text variant="small" tone="onError" className="flex-1">
        {t("common.loadFailed")}
      </Text>
      <Button small variant="secondary" label={t("common.retry")} onPress={() => onRetry()} />
    </Card>
  );
}
