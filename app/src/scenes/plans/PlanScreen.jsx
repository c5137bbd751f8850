import CalendarOff from "lucide-react-native/icons/calendar-off";
import ListChecks from "lucide-react-native/icons/list-checks";
import MessageCircle from "lucide-react-native/icons/message-circle";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Badge } from "@/components/Badge";
import { Button } from "@/components/Button";
import { Chip } from "@/components/Chip";
import { KeyboardScroll } from "@/components/keyboard";
import { LinkedEventCard } from "@/components/LinkedEventCard";
import { Screen } from "@/components/Screen";
import { EmptyState, ErrorState, LoadingState } from "@/components/States";
import { Text } from "@/components/Text";
import { isInvite, refreshPlan, refreshPlans, usePlan, usePlans } from "@/stores/plans";
import { useProfile } from "@/stores/session";
import { ChatPane } from "./chat/ChatPane";
import { Members } from "./Members";
import { LeaveAction, OwnerActions } from "./PlanActions";
import { InviteCard, statusBadge } from "./PlanCards";
import { Proposals } from "./Proposals";

function AcceptedPlan({ plan }) {
  const { t } = useTranslation();
  const [chatting, setChatting] = useState(false);
  const owns = plan.owner_id === useProfile()?.id;
  const unread = !chatting && plan.unread > 0 ? plan.unread : undefined;
  return (
    <Screen title={plan.title} scroll={false}>
      <View className="flex-row gap-2 border-b border-divider px-4 py-2">
        <Chip
          icon={ListChecks}
          label={t("plans.details")}
          selected={!chatting}
          onPress={() => setChatting(false)}
          className="flex-1 justify-center"
        />
        <Chip
          icon={MessageCircle}
          label={t("plans.chat")}
          spokenLabel={unread && `${t("plans.chat")}, ${t("plans.unread", { count: unread })}`}
          count={unread}
          selected={chatting}
          onPress={() => setChatting(true)}
          className="flex-1 justify-center"
        />
      </View>
      {chatting && <ChatPane plan={plan} />}
      {/* Hidden and not removed, so that a half-written proposal outlives a look at the chat. */}
      <View className={chatting ? "hidden" : "flex-1"}>
        <KeyboardScroll>
          <View className="gap-5 p-4">
            <View className="gap-2">
              <View className="flex-row flex-wrap items-center gap-2">
                {plan.title !== plan.event.title && (
                  <Text variant="section" className="shrink">
                    {plan.title}
                  </Text>
                )}
                <View>
                  <Badge {...statusBadge(t, plan)} />
                </View>
              </View>
              <LinkedEventCard event={plan.event} />
            </View>
            <Members plan={plan} owns={owns} />
            <Proposals plan={plan} />
            {owns ? <OwnerActions plan={plan} /> : <LeaveAction plan={plan} />}
          </View>
        </KeyboardScroll>
      </View>
    </Screen>
  );
}

export function PlanScreen({ route, navigation }) {
  const { t } = useTranslation();
  const { planId } = route.params;
  const plan = usePlan(planId);
  const { data, error } = usePlans();
  // A link may name a Plan that is newer than the list on this device.
  const [asked, setAsked] = useState(null);
  useEffect(() => void refreshPlan(planId).then(() => setAsked(planId)), [planId]);

  if (plan && !isInvite(plan)) return <AcceptedPlan key={plan.id} plan={plan} />;

  function content() {
    if (plan) return <InviteCard invite={plan} />;
    if (asked !== planId) return <LoadingState />;
    if (!data || error) return <ErrorState onRetry={refreshPlans} />;
    return (
      <EmptyState icon={CalendarOff} title={t("plans.gone")} message={t("plans.goneHint")}>
        <Button label={t("plans.backToPlans")} onPress={() => navigation.popTo("Tabs", { screen: "Plans" })} />
      </EmptyState>
    );
  }
  return <Screen title={t(plan ? "plans.invite" : "plans.plan")}>{content()}</Screen>;
}
