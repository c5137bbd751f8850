import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createStackNavigator } from "@react-navigation/stack";
import { useEffect, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { useReducedMotion } from "@/components/useReducedMotion";
import { watchNetwork } from "@/services/network";
import { accessOf, useSession } from "@/stores/session";
import { keepInStep } from "@/stores/startup";
import { colors } from "@/theme/tokens";
import { linkingFrom } from "./linking";
import { backgrounds, screensFor, tabScreens } from "./screens";
import { Tabs } from "./Tabs";

const PRELOAD_AFTER_MS = 3000;

const Stack = createStackNavigator();
const theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.page, primary: colors.band } };

// Every lazy screen is fetched once the first is up, so that it opens offline and no download tells what was opened.
const preloadScreens = () => Promise.allSettled([...tabScreens, ...screensFor("member")].map(({ component }) => component.preload?.()));

function MemberWork() {
  // Saved events carry their summary in the profile's language, so a new language fetches them again.
  const language = useSession((session) => session.profile?.language);
  useEffect(keepInStep, [language]);
  useEffect(watchNetwork, []);
  useEffect(() => {
    const timer = setTimeout(preloadScreens, PRELOAD_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);
  return backgrounds.map((Background, index) => <Background key={index} />);
}

export function Navigation() {
  const { t } = useTranslation();
  const access = useSession(accessOf);
  const userId = useSession((session) => session.profile?.id);
  const reducedMotion = useReducedMotion();
  const screens = [...(access === "member" ? [{ name: "Tabs", component: Tabs }] : []), ...screensFor(access)];
  const home = screens[0].name;
  const linking = useMemo(() => linkingFrom(home), [home]);

  // The page's title is the same everywhere, since the browser's history keeps it.
  return (
    <NavigationContainer theme={theme} linking={linking} documentTitle={{ formatter: () => t("common.appName") }}>
      {access === "member" && <MemberWork key={userId} />}
      <Stack.Navigator screenOptions={{ headerShown: false, cardStyle: { flex: 1 }, ...(reducedMotion && { animation: "none" }) }}>
        {screens.map(({ name, component, options }) => (
          <Stack.Screen key={name} navigationKey={access} name={name} component={component} options={options} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
