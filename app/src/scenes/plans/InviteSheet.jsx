import { freeSeats, holdsSeat } from "@mood-events/core";
import { useNavigation } from "@react-navigation/native";
import User from "lucide-react-native/icons/user";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/Button";
import { Row, Rows } from "@/components/Rows";
import { Sheet } from "@/components/Sheet";
import { Pending } from "@/components/States";
import { Text } from "@/components/Text";
import { errorText } from "@/i18n";
import { useOnline } from "@/services/network";
import { refreshFriends, useFriends } from "@/stores/friends";
import { changePlan } from "@/stores/plans";

// A toast would be under the sheet, so a failure shows in its row.
function InviteRow({ plan, friend, disabled }) {
  const { t } = useTranslation();
  const [{ busy, failure }, setAttempt] = useState({});
  const seated = plan.members.find((member) => member.user_id === friend.id && holdsSeat(member));
  if (seated) return <Row icon={User} label={friend.nickname} description={t(`plans.states.${seated.state}`)} />;

  function invite() {
    setAttempt({ busy: true });
    changePlan("inviteMember", { id: plan.id, user_id: friend.id }).then(
      () => setAttempt({}),
      (error) => setAttempt({ failure: errorText(error) }),
    );
  }
  const spokenLabel = t("plans.invitePerson", { name: friend.nickname });
  const button = <Button small label={t("plans.inviteOne")} spokenLabel={spokenLabel} busy={busy} disabled={disabled} onPress={invite} />;
  return <Row icon={User} label={friend.nickname} description={failure} danger={Boolean(failure)} right={button} />;
}

export function InviteSheet({ plan, seats, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data, error } = useFriends();
  const online = useOnline();

  function findFriends() {
    onClose();
    navigation.popTo("Tabs", { screen: "Friends" });
  }

  function content() {
    if (!data) return <Pending error={error} onRetry={refreshFriends} />;
    if (data.friends.length === 0)
      return (
        <>
          <Text>{t("plans.noFriends")}</Text>
          <Button label={t("plans.findFriends")} onPress={findFriends} />
        </>
      );
    return (
      <>
        <Text tone={online ? "body" : "red"}>{online ? seats : t("plans.needsConnection")}</Text>
        <Rows>
          {data.friends.map((friend) => (
            <InviteRow key={friend.id} plan={plan} friend={friend} disabled={!online || freeSeats(plan.members) <= 0} />
          ))}
        </Rows>
      </>
    );
  }

  return (
    <Sheet title={t("plans.inviteFriends")} onClose={onClose}>
      {content()}
    </Sheet>
  );
}
