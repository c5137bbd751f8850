import ChevronRight from "lucide-react-native/icons/chevron-right";
import Mail from "lucide-react-native/icons/mail";
import MessageCircle from "lucide-react-native/icons/message-circle";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AnswerButtons } from "@/components/AnswerButtons";
import { Badge, Badges } from "@/components/Badge";
import { Card } from "@/components/Card";
import { statusBadges } from "@/components/eventBadges";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { whenText } from "@/i18n/eventText";
import { useNow } from "@/services/clock";
import { offerNotifications } from "@/stores/notifications";
import { changePlan } from "@/stores/plans";
import { colors } from "@/theme/tokens";

const STATUS_TONES = { open: "notice", confirmed: "success", cancelled: "warning" };

export const statusBadge = (t, { status }) => ({ label: t(`plans.status.${status}`), tone: STATUS_TONES[status] });

export function InviteCard({ invite }) {
  const { t } = useTranslation();
  async function answer(state) {
    await changePlan("answerInvite", { id: invite.id, state });
    if (state === "accepted") offerNotifications();
  }
  return (
    <Card testID="invite-card" className="gap-2">
      <Badge tone="notice" icon={Mail} label={t("plans.invitedBy", { name: invite.owner_nickname })} />
      <Text variant="lead">{invite.title}</Text>
      <Text variant="small">{t("plans.inviteHint")}</Text>
      <AnswerButtons subject={invite.title} onAnswer={answer} />
    </Card>
  );
}

export function PlanCard({ plan, onPress }) {
  const { t } = useTranslation();
  const now = useNow();
  const going = t("plans.going", { count: plan.members.filter((member) => member.state === "accepted").length });
  const facts = `${whenText(plan.event, { now })} · ${going}`;
  const unread = plan.unread > 0 ? [{ label: t("plans.unread", { count: plan.unread }), tone: "notice", icon: MessageCircle }] : [];
  const badges = [statusBadge(t, plan), ...statusBadges(plan.event, { now }), ...unread];
  return (
    <Touchable
      testID="plan-card"
      label={[...new Set([plan.title, plan.event.title]), facts, ...badges.map((badge) => badge.label)].join(", ")}
      onPress={onPress}
      className="flex-row items-center gap-2 rounded-card border-2 border-outline bg-card p-4"
    >
      <View className="flex-1 gap-1">
        <Text variant="lead" numberOfLines={2}>
          {plan.title}
        </Text>
        {plan.event.title !== plan.title && <Text numberOfLines={2}>{plan.event.title}</Text>}
        <Text variant="small">{facts}</Text>
        <Badges badges={badges} className="mt-1" />
      </View>
      <ChevronRight size={20} color={colors.body} />
    </Touchable>
  );
}
