import { useTranslation } from "react-i18next";
import { TabScreen } from "@/components/Screen";
import { CardSkeletons } from "@/components/States";

export function DiscoverScreen() {
  const { t } = useTranslation();
  return (
    <TabScreen title={t("common.tabs.Discover")}>
      <CardSkeletons />
    </TabScreen>
  );
}
