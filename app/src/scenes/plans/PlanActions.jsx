import { PLAN_STATUSES, PlanTitle } from "@mood-events/core";
import { useNavigation } from "@react-navigation/native";
import CalendarOff from "lucide-react-native/icons/calendar-off";
import CircleCheck from "lucide-react-native/icons/circle-check";
import LogOut from "lucide-react-native/icons/log-out";
import Pencil from "lucide-react-native/icons/pencil";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import Trash from "lucide-react-native/icons/trash";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/components/Button";
import { Row, Rows } from "@/components/Rows";
import { useAction } from "@/components/useAction";
import { confirm } from "@/stores/notices";
import { changePlan } from "@/stores/plans";
import { TextForm } from "./TextForm";

const STATUS_ICONS = { open: RotateCcw, confirmed: CircleCheck, cancelled: CalendarOff };

/** Deleting or leaving, after a question. `name` begins the keys of its texts. */
function FinalRow({ name, icon, action }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [run, busy] = useAction();
  async function act() {
    const question = { title: t(`plans.${name}Title`), message: t(`plans.${name}Message`), confirmLabel: t(`plans.${name}Confirm`) };
    if ((await confirm({ ...question, destructive: true })) && (await run(action))) navigation.popTo("Tabs", { screen: "Plans" });
  }
  return <Row danger icon={icon} label={t(`plans.${name}`)} right={null} disabled={busy} onPress={act} />;
}

function RenameRow({ plan }) {
  const { t } = useTranslation();
  const [editing, setEditing] = useState(false);
  const close = () => setEditing(false);
  if (!editing) return <Row icon={Pencil} label={t("plans.rename")} right={null} onPress={() => setEditing(true)} />;
  const rename = (title) => changePlan("updatePlan", { id: plan.id, title }).then(close);
  return (
    <View className="gap-2 p-4">
      <TextForm
        autoFocus
        schema={PlanTitle}
        initial={plan.title}
        label={t("plans.titleField")}
        submitLabel={t("plans.saveTitle")}
        onSubmit={rename}
      />
      <Button variant="quiet" label={t("common.cancel")} onPress={close} />
    </View>
  );
}

export function OwnerActions({ plan }) {
  const { t } = useTranslation();
  const [run, busy] = useAction();
  return (
    <Rows title={t("plans.manage")}>
      <RenameRow plan={plan} />
      {PLAN_STATUSES.filter((status) => status !== plan.status).map((status) => (
        <Row
          key={status}
          icon={STATUS_ICONS[status]}
          label={t(`plans.setStatus.${status}`)}
          right={null}
          disabled={busy}
          onPress={() => run(() => changePlan("updatePlan", { id: plan.id, status }))}
        />
      ))}
      <FinalRow name="delete" icon={Trash} action={() => changePlan("deletePlan", { id: plan.id })} />
    </Rows>
  );
}

export function LeaveAction({ plan }) {
  return (
    <Rows>
      <FinalRow name="leave" icon={LogOut} action={() => changePlan("answerInvite", { id: plan.id, state: "declined" })} />
    </Rows>
  );
}
