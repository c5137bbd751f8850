import UserMinus from "lucide-react-native/icons/user-minus";
import { useCallback, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { Row, Rows } from "@/components/Rows";
import { Screen } from "@/components/Screen";
import { StaleNotice } from "@/components/StaleNotice";
import { EmptyState, Pending } from "@/components/States";
import { useAction } from "@/components/useAction";
import { errorText } from "@/i18n";
import { api } from "@/services/api";
import { link } from "@/services/socket";
import { changeFriend, useFriends } from "@/stores/friends";
import { confirm } from "@/stores/notices";
import { useServerData } from "@/stores/useServerData";
import { SharedSaves, SharedTastes } from "./Shared";

/** What a friend shares is never stored on this device, since they can stop sharing it at any time. */
export function FriendScreen({ route, navigation }) {
  const { t } = useTranslation();
  const { userId } = route.params;
  const listed = useFriends(({ data }) => data?.friends.find(({ id }) => id === userId));
  const { data: friend, error, reload } = useServerData(useCallback(() => api.getFriend({ user_id: userId }), [userId]));
  useEffect(() => link.on("friends:updated", reload), [reload]);
  // A change made while the socket was down is told to nobody.
  useEffect(() => link.on("connect", reload), [reload]);
  const [run, busy] = useAction();
  const name = (friend ?? listed)?.nickname;

  async function remove() {
    const question = { title: t("friends.removeTitle", { name }), message: t("friends.removeMessage"), confirmLabel: t("friends.removeConfirm") };
    if (!(await confirm({ ...question, destructive: true }))) return;
    if (await run(() => changeFriend("removeFriend", { user_id: userId }))) navigation.popTo("Tabs", { screen: "Friends" });
  }

  function content() {
    if (error?.refused) return <EmptyState icon={UserMinus} title={errorText("no_friend")} />;
    if (!friend) return <Pending error={error} onRetry={reload} />;
    return (
      <>
        <StaleNotice error={error} onRetry={reload} />
        <SharedTastes friend={friend} />
        <SharedSaves friend={friend} />
        <Rows>
          <Row danger icon={UserMinus} label={t("friends.remove")} right={null} disabled={busy} onPress={remove} />
        </Rows>
      </>
    );
  }

  return <Screen title={name ?? t("friends.title")}>{content()}</Screen>;
}
