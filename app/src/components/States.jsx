// What stands in for content that is missing: empty, failed, or on its way.
import CloudOff from "lucide-react-native/icons/cloud-off";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";
import { errorText } from "@/i18n";
import { colors } from "@/theme/tokens";
import { Button } from "./Button";
import { Card } from "./Card";
import { Text } from "./Text";

function GhostRow() {
  return (
    <View className="h-14 flex-row gap-2 opacity-70">
      <View className="w-16 rounded-card bg-card" />
      <View className="flex-1 rounded-card bg-card" />
    </View>
  );
}

/** Says what is empty and what to try. The children are its buttons. */
export function EmptyState({ icon: Icon, tint = colors.notice, title, message, children, ...props }) {
  return (
    <View className="items-center" {...props}>
      <View className="absolute inset-x-0 top-2 gap-2">
        <GhostRow />
        <GhostRow />
      </View>
      <View className="h-36 w-36 items-center rounded-full pt-8" style={{ backgroundColor: tint }}>
        <Icon size={44} strokeWidth={1.5} color={colors.heading} />
      </View>
      <Card className="-mt-10 gap-2 self-stretch">
        <Text variant="lead" className="text-center">
          {title}
        </Text>
        {Boolean(message) && <Text className="text-center">{message}</Text>}
        {children && <View className="mt-2 gap-2">{children}</View>}
      </Card>
    </View>
  );
}

export function ErrorState({ onRetry, message, busy }) {
  const { t } = useTranslation();
  return (
    <EmptyState role="alert" icon={CloudOff} tint={colors.error} title={t("common.loadFailed")} message={message}>
      <Button label={t("common.retry")} busy={busy} onPress={() => onRetry()} />
    </EmptyState>
  );
}

export function LoadingState() {
  const { t } = useTranslation();
  return (
    <View className="grow items-center justify-center p-8">
      <ActivityIndicator aria-label={t("common.loading")} size="large" color={colors.band} />
    </View>
  );
}

/** Stands in for data that is on its way, or that failed to come. */
export function Pending({ error, onRetry }) {
  if (!error) return <LoadingState />;
  return <ErrorState message={error.status === 429 && errorText(error)} onRetry={onRetry} />;
}

/** The outlines of event cards that are on their way. */
export function CardSkeletons({ count = 4 }) {
  const { t } = useTranslation();
  return (
    <View role="progressbar" aria-label={t("common.loading")} className="gap-3">
      {Array.from({ length: count }, (_, index) => (
        <View key={index} className="h-28 flex-row overflow-hidden rounded-card border-2 border-outline-soft bg-card">
          <View className="w-20 bg-rail" />
          <View className="flex-1 justify-center gap-3 px-3">
            <View className="h-4 w-4/5 rounded-full bg-outline-soft" />
            <View className="h-3 w-2/5 rounded-full bg-rail" />
            <View className="h-3 w-3/5 rounded-full bg-rail" />
          </View>
        </View>
      ))}
    </View>
  );
}
