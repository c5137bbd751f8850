import { TastesScreen } from "./TastesScreen";
import { WhyThisOrderScreen } from "./WhyThisOrderScreen";

export const screens = [
  { name: "WhyThisOrder", component: WhyThisOrderScreen, path: "event/:eventId/order" },
  { name: "Tastes", component: TastesScreen, path: "tastes" },
];
