import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, ScrollView, View } from "react-native";
import { dismissToast, useNotices } from "@/stores/notices";
import { floating } from "@/theme/tokens";
import { Button } from "./Button";
import { Overlay } from "./Overlay";
import { useTabBarClearance } from "./Screen";
import { Text } from "./Text";

const TOAST_MS = 6000;

function Toast({ toast }) {
  const bottom = useTabBarClearance();
  const { message, tone, action } = toast;
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(dismissToast, TOAST_MS);
    return () => clearTimeout(timer);
  }, [toast]);
  const act = () => {
    dismissToast();
    action.onPress();
  };
  return (
    <View
      role="alert"
      className={`absolute inset-x-4 flex-row items-center gap-2 rounded-card pl-4 pr-2 ${tone === "error" ? "bg-on-error" : "bg-band-deep"}`}
      style={[floating, { bottom, pointerEvents: action ? "auto" : "none" }]}
    >
      <Text tone="onBand" className="flex-1 py-3">
        {message}
      </Text>
      {action && <Button small variant="onBand" label={action.label} onPress={act} />}
    </View>
  );
}

function Question({ title, message, confirmLabel, cancelLabel, destructive, answer }) {
  const { t } = useTranslation();
  return (
    <Overlay label={title} onClose={() => answer(false)} className="justify-center p-6">
      <View className="max-h-full w-full max-w-96 rounded-button bg-card">
        <ScrollView contentContainerClassName="gap-2 p-5">
          <Text variant="section" heading={2}>
            {title}
          </Text>
          {Boolean(message) && <Text>{message}</Text>}
          <Button className="mt-3" variant={destructive ? "danger" : "primary"} label={confirmLabel} onPress={() => answer(true)} />
          <Button variant="secondary" label={cancelLabel ?? t("common.cancel")} onPress={() => answer(false)} />
        </ScrollView>
      </View>
    </Overlay>
  );
}

/** Draws what `toast` and `confirm` of stores/notices ask for. */
export function Notices() {
  const { toast, question } = useNotices();
  return (
    <>
      {toast && <Toast toast={toast} />}
      {question && <Question {...question} />}
    </>
  );
}
