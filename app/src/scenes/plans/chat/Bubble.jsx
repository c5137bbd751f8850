import { italianTime } from "@mood-events/core";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/components/Button";
import { Text } from "@/components/Text";
import { errorText } from "@/i18n";
import { smooth } from "@/theme/tokens";

export function Bubble({ item, own, named, onRetry }) {
  const { t } = useTranslation();
  const unsent = item.metadata?.unsent;
  const failure = unsent?.error;
  const [box, tone] = failure ? ["bg-error", "onError"] : own ? ["bg-band", "onBand"] : ["border border-outline-soft bg-card", "title"];
  return (
    <View testID="message" className={`rounded-card px-3 py-2 ${box}`} style={smooth}>
      {named && (
        <Text variant="small" weight="semibold" tone="link">
          {item.author.firstName}
        </Text>
      )}
      <Text testID="message-body" selectable tone={tone}>
        {item.text}
      </Text>
      {failure ? (
        <View role="alert" className="gap-1 pt-1">
          <Text variant="small" weight="semibold" tone={tone}>
            {failure.status ? `${t("plans.notSent")}. ${errorText(failure)}` : t("plans.notSent")}
          </Text>
          <Button small variant="secondary" label={t("common.retry")} onPress={() => onRetry(unsent)} />
        </View>
      ) : (
        <Text variant="caption" tone={tone} className="self-end">
          {unsent ? t("plans.sending") : italianTime(item.createdAt)}
        </Text>
      )}
    </View>
  );
}
