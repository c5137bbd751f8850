import { lazyComponent } from "@/components/lazyComponent";
import { AddToPlanScreen } from "./AddToPlanScreen";
import { NewPlanScreen } from "./NewPlanScreen";
import { PlansScreen } from "./PlansScreen";

export { Background } from "./Background";

export const screens = [
  { name: "Plans", component: PlansScreen, path: "plans" },
  { name: "Plan", component: lazyComponent(() => import("./PlanScreen"), "PlanScreen"), path: "plan/:planId" },
  { name: "NewPlan", component: NewPlanScreen, path: "new-plan/:eventId" },
  { name: "AddToPlan", component: AddToPlanScreen, path: "add-to-plan/:eventId" },
];
