import CalendarCheck from "lucide-react-native/icons/calendar-check";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/Button";
import { Row, Rows } from "@/components/Rows";
import { EmptyState, Pending } from "@/components/States";
import { Text } from "@/components/Text";
import { useAction } from "@/components/useAction";
import { changePlan, isInvite, refreshPlans, usePlans } from "@/stores/plans";
import { EventStep } from "./EventStep";

function PlanChoice({ eventId, navigation }) {
  const { t } = useTranslation();
  const { data, error } = usePlans();
  const [run, busy] = useAction();
  if (!data) return <Pending error={error} onRetry={refreshPlans} />;

  const plans = data.filter((plan) => !isInvite(plan) && plan.status !== "cancelled");
  const hasEvent = (plan) => [plan, ...plan.proposals].some(({ event }) => event?.id === eventId);
  async function addTo({ id }) {
    if (await run(() => changePlan("proposeEvent", { id, event_id: eventId }))) navigation.replace("Plan", { planId: id });
  }

  if (plans.length === 0)
    return (
      <EmptyState icon={CalendarCheck} title={t("plans.noneToAddTo")}>
        <Button label={t("plans.newPlan")} onPress={() => navigation.replace("NewPlan", { eventId })} />
      </EmptyState>
    );
  return (
    <>
      <Text>{t("plans.addToHint")}</Text>
      <Rows title={t("plans.yours")}>
        {plans.map((plan) => (
          <Row
            key={plan.id}
            icon={CalendarCheck}
            label={plan.title}
            description={hasEvent(plan) ? t("plans.alreadyThere") : plan.event.title}
            disabled={busy || hasEvent(plan)}
            onPress={() => addTo(plan)}
          />
        ))}
      </Rows>
    </>
  );
}

export function AddToPlanScreen({ route, navigation }) {
  const { t } = useTranslation();
  return (
    <EventStep title={t("plans.addTo")} eventId={route.params.eventId}>
      {(event) => <PlanChoice eventId={event.id} navigation={navigation} />}
    </EventStep>
  );
}
