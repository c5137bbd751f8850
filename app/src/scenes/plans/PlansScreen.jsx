import CalendarCheck from "lucide-react-native/icons/calendar-check";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/Button";
import { TabScreen } from "@/components/Screen";
import { Section } from "@/components/Section";
import { StaleNotice } from "@/components/StaleNotice";
import { EmptyState, Pending } from "@/components/States";
import { useRefreshControl } from "@/components/useRefreshControl";
import { isInvite, refreshPlans, usePlans } from "@/stores/plans";
import { InviteCard, PlanCard } from "./PlanCards";

function PlanList({ navigation }) {
  const { t } = useTranslation();
  const { data, error } = usePlans();
  if (!data) return <Pending error={error} onRetry={refreshPlans} />;
  const [invites, plans] = [data.filter(isInvite), data.filter((plan) => !isInvite(plan))];
  return (
    <>
      <StaleNotice error={error} onRetry={refreshPlans} />
      {data.length === 0 && (
        <EmptyState icon={CalendarCheck} title={t("plans.empty")} message={t("plans.emptyHint")}>
          <Button label={t("plans.findEvent")} onPress={() => navigation.navigate("Discover")} />
        </EmptyState>
      )}
      {invites.length > 0 && (
        <Section title={t("plans.invites")}>
          {invites.map((invite) => (
            <InviteCard key={invite.id} invite={invite} />
          ))}
        </Section>
      )}
      {plans.length > 0 && (
        <Section title={t("plans.yours")}>
          {plans.map((plan) => (
            <PlanCard key={plan.id} plan={plan} onPress={() => navigation.navigate("Plan", { planId: plan.id })} />
          ))}
        </Section>
      )}
    </>
  );
}

export function PlansScreen({ navigation }) {
  const { t } = useTranslation();
  return (
    <TabScreen title={t("plans.title")} refreshControl={useRefreshControl(refreshPlans)}>
      <PlanList navigation={navigation} />
    </TabScreen>
  );
}
