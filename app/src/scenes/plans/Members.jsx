import { freeSeats, holdsSeat } from "@mood-events/core";
import Crown from "lucide-react-native/icons/crown";
import Hourglass from "lucide-react-native/icons/hourglass";
import UserCheck from "lucide-react-native/icons/user-check";
import UserPlus from "lucide-react-native/icons/user-plus";
import UserX from "lucide-react-native/icons/user-x";
import X from "lucide-react-native/icons/x";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "@/components/IconButton";
import { Row, Rows } from "@/components/Rows";
import { useAction } from "@/components/useAction";
import { errorText } from "@/i18n";
import { confirm } from "@/stores/notices";
import { changePlan } from "@/stores/plans";
import { useProfile } from "@/stores/session";
import { InviteSheet } from "./InviteSheet";

const ICONS = { accepted: UserCheck, invited: Hourglass, declined: UserX };

function MemberRow({ plan, member, owns }) {
  const { t } = useTranslation();
  const [run, busy] = useAction();
  const { user_id, nickname: name, state } = member;
  const isOwner = user_id === plan.owner_id;

  async function remove() {
    const question = { title: t("plans.removeTitle", { name }), message: t("plans.removeMessage"), confirmLabel: t("plans.remove") };
    if (await confirm({ ...question, destructive: true })) await run(() => changePlan("removeMember", { id: plan.id, user_id }));
  }

  const removable = owns && !isOwner && holdsSeat(member);
  return (
    <Row
      icon={isOwner ? Crown : ICONS[state]}
      label={user_id === useProfile()?.id ? t("plans.you", { name }) : name}
      description={t(isOwner ? "plans.owner" : `plans.states.${state}`)}
      right={removable && <IconButton icon={X} label={t("plans.removePerson", { name })} disabled={busy} onPress={remove} className="-mr-3" />}
    />
  );
}

export function Members({ plan, owns }) {
  const { t } = useTranslation();
  const [inviting, setInviting] = useState(false);
  const count = freeSeats(plan.members);
  const seats = count > 0 ? t("plans.seats", { count }) : errorText("plan_full");
  return (
    <>
      <Rows title={t("plans.members")}>
        {plan.members
          .filter((member) => member.state !== "removed")
          .map((member) => (
            <MemberRow key={member.user_id} plan={plan} member={member} owns={owns} />
          ))}
        {owns && <Row icon={UserPlus} label={t("plans.inviteFriends")} description={seats} onPress={() => setInviting(true)} />}
      </Rows>
      {inviting && <InviteSheet plan={plan} seats={seats} onClose={() => setInviting(false)} />}
    </>
  );
}
