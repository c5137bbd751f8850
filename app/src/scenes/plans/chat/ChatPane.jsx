import { Chat, defaultTheme } from "@flyerhq/react-native-chat-ui";
import { useIsFocused } from "@react-navigation/native";
import { useCallback, useEffect, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { AppState, View } from "react-native";
import { useStore } from "zustand";
import { Button } from "@/components/Button";
import { KeyboardAvoidingView } from "@/components/keyboard";
import { StaleNotice } from "@/components/StaleNotice";
import { LoadingState } from "@/components/States";
import { Text } from "@/components/Text";
import { instantText } from "@/i18n/dates";
import { useNow } from "@/services/clock";
import { onReturn } from "@/services/network";
import { chatOf, useOpenChat } from "@/stores/chats";
import { markRead } from "@/stores/plans";
import { useProfile } from "@/stores/session";
import { colors, fonts, typeScale } from "@/theme/tokens";
import { Bubble } from "./Bubble";
import { Composer } from "./Composer";

const theme = {
  ...defaultTheme,
  colors: { ...defaultTheme.colors, background: colors.page, primary: colors.band },
  fonts: { ...defaultTheme.fonts, dateDividerTextStyle: { color: colors.body, fontFamily: fonts.semibold, fontSize: typeScale.xs[0] } },
};

const nothing = () => null;
const bare = ({ child }) => child;

/** Marks the messages as read for as long as they are really in view. */
function useReading(plan, cursor) {
  const focused = useIsFocused();
  const { id, unread } = plan;
  useEffect(() => {
    if (!focused) return undefined;
    const read = () => unread > 0 && AppState.currentState === "active" && markRead(id, cursor);
    read();
    useOpenChat.setState({ planId: id });
    const stop = onReturn(read);
    return () => {
      stop();
      useOpenChat.setState({ planId: null });
    };
  }, [focused, id, unread, cursor]);
}

/** The library's items, the newest first. A member's row goes only with their account, and what they wrote goes with it. */
function itemsOf(messages, unsent, members, userId) {
  const names = new Map(members.map((member) => [member.user_id, member.nickname]));
  const stored = messages
    .filter((message) => names.has(message.author_id))
    .map(({ id, author_id, body, created_at }) => ({
      id,
      text: body,
      author: { id: author_id, firstName: names.get(author_id) },
      createdAt: Date.parse(created_at),
    }));
  const waiting = unsent.map((message) => ({ id: message.client_id, text: message.body, author: { id: userId }, metadata: { unsent: message } }));
  return [...stored, ...waiting].map((item) => ({ ...item, type: "text" })).reverse();
}

function Conversation({ plan, chat }) {
  const { t } = useTranslation();
  const now = useNow();
  const userId = useProfile()?.id;
  const [messages, unsent, hasOlder] = [
    useStore(chat.state, (state) => state.messages),
    useStore(chat.state, (state) => state.unsent),
    useStore(chat.state, (state) => state.hasOlder),
  ];
  const user = useMemo(() => ({ id: userId }), [userId]);
  const items = useMemo(() => itemsOf(messages, unsent, plan.members, userId), [messages, unsent, plan.members, userId]);
  const renderBubble = useCallback(
    (item, _width, named) => <Bubble item={item} own={item.author.id === userId} named={named} onRetry={chat.retry} />,
    [userId, chat],
  );

  if (items.length === 0) return <Text className="flex-1 p-8 text-center">{t("plans.noMessages")}</Text>;
  const older = hasOlder ? <Button variant="quiet" label={t("plans.older")} onPress={chat.loadOlder} /> : null;
  // Bubbles are drawn here, as plain text: the library's own would fetch the links in a message.
  return (
    <Chat
      user={user}
      messages={items}
      theme={theme}
      locale="en"
      showUserNames
      usePreviewData={false}
      renderBubble={bare}
      renderTextMessage={renderBubble}
      customDateHeaderText={(instant) => instantText(instant, now)}
      // The library wraps each bubble in one control, which is all that a screen reader can reach.
      onMessagePress={({ metadata }) => metadata?.unsent.error && chat.retry(metadata.unsent)}
      customBottomComponent={nothing}
      flatListProps={{ ListFooterComponent: older, contentContainerStyle: { flexGrow: 1 }, keyboardShouldPersistTaps: "handled" }}
    />
  );
}

export function ChatPane({ plan }) {
  const chat = useMemo(() => chatOf(plan.id), [plan.id]);
  useEffect(() => chat.open(), [chat]);
  const [loaded, error] = [useStore(chat.state, (state) => state.loaded), useStore(chat.state, (state) => state.error)];
  useReading(
    plan,
    useStore(chat.state, (state) => state.cursor),
  );
  return (
    <KeyboardAvoidingView behavior="padding" automaticOffset style={{ flex: 1 }}>
      {error && (
        <View className="px-4 pt-2">
          <StaleNotice error={error} onRetry={chat.catchUp} />
        </View>
      )}
      <View className="flex-1">{loaded ? <Conversation plan={plan} chat={chat} /> : !error && <LoadingState />}</View>
      <Composer chat={chat} />
    </KeyboardAvoidingView>
  );
}
