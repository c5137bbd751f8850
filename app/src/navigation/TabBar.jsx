import CalendarCheck from "lucide-react-native/icons/calendar-check";
import Compass from "lucide-react-native/icons/compass";
import Heart from "lucide-react-native/icons/heart";
import Settings from "lucide-react-native/icons/settings";
import Users from "lucide-react-native/icons/users";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { FIXED_CAPTION, Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { useBadges } from "@/stores/badges";
import { colors, floating, layout, smooth } from "@/theme/tokens";

const ICONS = { Discover: Compass, Saved: Heart, Plans: CalendarCheck, Friends: Users, Settings };

function Tab({ name, active, onPress }) {
  const { t } = useTranslation();
  const count = useBadges((badges) => badges[name]);
  const Icon = ICONS[name];
  const tab = t(`common.tabs.${name}`);
  return (
    <Touchable
      role="tab"
      label={count > 0 ? t("common.tabNews", { tab, count }) : tab}
      aria-selected={active}
      onPress={onPress}
      className={`flex-1 items-center justify-center gap-0.5 rounded-card ${active ? "bg-band-deep" : ""}`}
    >
      <View>
        <Icon size={20} color={colors.onBand} />
        {count > 0 && <View testID={`news-${name}`} className="absolute -right-2 -top-1 h-3 w-3 rounded-full border border-on-band bg-news" />}
      </View>
      <Text variant="caption" weight={active ? "bold" : "regular"} tone="onBand" {...FIXED_CAPTION}>
        {tab}
      </Text>
    </Touchable>
  );
}

export function TabBar({ state, navigation }) {
  const { tabBarHeight: height, tabBarMargin: margin } = layout;
  const bottom = Math.max(useSafeAreaInsets().bottom, margin);
  const open = (route) => {
    navigation.emit({ type: "tabPress", target: route.key, canPreventDefault: true });
    navigation.navigate(route.name);
  };
  return (
    <View
      role="tablist"
      className="absolute flex-row rounded-button bg-band p-1.5"
      style={[smooth, floating, { height, bottom, left: margin, right: margin }]}
    >
      {state.routes.map((route, index) => (
        <Tab key={route.key} name={route.name} active={index === state.index} onPress={() => open(route)} />
      ))}
    </View>
  );
}
