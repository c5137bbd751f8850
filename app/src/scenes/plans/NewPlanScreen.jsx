import { firstCharacters, LIMITS, PlanTitle } from "@mood-events/core";
import { useTranslation } from "react-i18next";
import { offerNotifications } from "@/stores/notifications";
import { changePlan } from "@/stores/plans";
import { EventStep } from "./EventStep";
import { TextForm } from "./TextForm";

export function NewPlanScreen({ route, navigation }) {
  const { t } = useTranslation();
  const { eventId } = route.params;
  async function create(title) {
    const plan = await changePlan("createPlan", { event_id: eventId, title });
    navigation.replace("Plan", { planId: plan.id });
    offerNotifications();
  }
  return (
    <EventStep title={t("plans.newPlan")} eventId={eventId}>
      {(event) => (
        <TextForm
          schema={PlanTitle}
          initial={firstCharacters(event.title, LIMITS.planTitle)}
          label={t("plans.titleField")}
          hint={t("plans.titleHint")}
          selectTextOnFocus
          submitLabel={t("plans.create")}
          onSubmit={create}
        />
      )}
    </EventStep>
  );
}
