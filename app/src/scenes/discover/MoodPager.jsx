// One page with no Mood, then one for each. It is a navigation tree of its own, so no Mood reaches the app's routes or the address.
import { MOOD_IDS } from "@mood-events/core";
import { createMaterialTopTabNavigator } from "@react-navigation/material-top-tabs";
import { NavigationContainer, NavigationIndependentTree, useNavigationContainerRef, useTheme } from "@react-navigation/native";
import { createContext, memo, useContext, useEffect, useLayoutEffect, useMemo, useRef, useState } from "react";
import { View } from "react-native";
import { pickMood, useDiscovery, useMood } from "@/stores/discovery";

const PAGES = [null, ...MOOD_IDS];
const SETTLE_MS = 700;

const Pages = createMaterialTopTabNavigator();
const Content = createContext(null);

const routeOf = (mood) => mood ?? "any";

// Only the page in view is drawn, and its neighbours for the length of a swipe.
function Page({ route }) {
  const { renderPage, mood, swipe } = useContext(Content);
  const index = PAGES.findIndex((page) => routeOf(page) === route.name);
  if (PAGES[index] !== mood && !(swipe && Math.abs(index - swipe.from) <= 1)) return null;
  // A drag with a mouse ends in a click, which must not open the card under it.
  return <View style={{ flex: 1, pointerEvents: swipe?.dragging ? "none" : "auto" }}>{renderPage(PAGES[index])}</View>;
}

const noBar = () => null;
const OPTIONS = { animationEnabled: false };
const NO_TITLE = { enabled: false };

const Pager = memo(function Pager({ container, listeners }) {
  return (
    <NavigationIndependentTree>
      <NavigationContainer ref={container} theme={useTheme()} documentTitle={NO_TITLE} onStateChange={({ index }) => pickMood(PAGES[index])}>
        <Pages.Navigator
          initialRouteName={routeOf(useDiscovery.getState().mood)}
          backBehavior="none"
          keyboardDismissMode="none"
          tabBar={noBar}
          screenOptions={OPTIONS}
          screenListeners={listeners}
        >
          {PAGES.map((mood) => (
            <Pages.Screen key={routeOf(mood)} name={routeOf(mood)} component={Page} />
          ))}
        </Pages.Navigator>
      </NavigationContainer>
    </NavigationIndependentTree>
  );
});

export function MoodPager({ renderPage }) {
  const mood = useMood();
  const container = useNavigationContainerRef();
  const [swipe, setSwipe] = useState(null);
  const settling = useRef(null);

  const listeners = useMemo(
    () => ({
      swipeStart() {
        clearTimeout(settling.current);
        setSwipe({ from: PAGES.indexOf(useDiscovery.getState().mood), dragging: true });
      },
      swipeEnd() {
        clearTimeout(settling.current);
        setSwipe((current) => current && { ...current, dragging: false });
        settling.current = setTimeout(() => setSwipe(null), SETTLE_MS);
      },
    }),
    [],
  );
  useEffect(() => () => clearTimeout(settling.current), []);

  useLayoutEffect(() => {
    if (container.isReady() && container.getCurrentRoute().name !== routeOf(mood)) container.navigate(routeOf(mood));
  }, [container, mood]);

  const content = useMemo(() => ({ renderPage, mood, swipe }), [renderPage, mood, swipe]);
  return (
    <Content value={content}>
      <Pager container={container} listeners={listeners} />
    </Content>
  );
}
