import { MessageBody } from "@mood-events/core";
import SendHorizontal from "lucide-react-native/icons/send-horizontal";
import { useTranslation } from "react-i18next";
import { Platform, View } from "react-native";
import { useStore } from "zustand";
import { IconButton } from "@/components/IconButton";
import { Text } from "@/components/Text";
import { TextField } from "@/components/TextField";
import { errorText } from "@/i18n";
import { link } from "@/services/socket";

// On a phone the box grows, and Return starts a line. In a browser Enter sends.
const TYPING = Platform.OS === "web" ? { blurOnSubmit: false } : { multiline: true, style: { maxHeight: 120 } };

export function Composer({ chat }) {
  const { t } = useTranslation();
  const draft = useStore(chat.state, (state) => state.draft);
  const connected = useStore(link.status, (status) => status.connected);
  const { data: body } = MessageBody.safeParse(draft);
  const ready = connected && Boolean(body);
  const send = () => ready && chat.send(body);
  return (
    <View className="gap-1 border-t border-divider bg-card px-4 py-2">
      {!connected && (
        <Text variant="small" tone="red" role="status">
          {t("plans.chatOffline")}
        </Text>
      )}
      <View className="flex-row items-end gap-2">
        <TextField
          hideLabel
          label={t("plans.message")}
          placeholder={t("plans.message")}
          value={draft}
          onChangeText={chat.setDraft}
          onSubmitEditing={send}
          error={!body && draft.trim() && errorText("bad_message")}
          autoComplete="off"
          className="flex-1"
          {...TYPING}
        />
        <IconButton label={t("plans.send")} icon={SendHorizontal} tone="onBand" disabled={!ready} onPress={send} className="h-12 w-12 bg-band" />
      </View>
    </View>
  );
}
