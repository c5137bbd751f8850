// Swiping goes round a ring: no Mood, then each of the ten. The pages are numbered and the Moods are laid on them from the one in view,
// so a tap on a chip only redraws that page. They form a navigation tree of their own, which the app's routes and address never see.
import { MOOD_IDS } from "@mood-events/core";
import { createMaterialTopTabNavigator } from "@react-navigation/material-top-tabs";
import { NavigationContainer, NavigationIndependentTree, useNavigationContainerRef, useTheme } from "@react-navigation/native";
import { createContext, memo, useContext, useEffect, useRef } from "react";
import { View } from "react-native";
import { create } from "zustand";
import { pickMood, useDiscovery, useMood } from "@/stores/discovery";

const RING = [null, ...MOOD_IDS];
const MIDDLE = RING.length;
const PAGE_NAMES = Array.from({ length: 2 * MIDDLE + 1 }, (_, index) => String(index));
const SETTLE_MS = 700;
const AT_REST = { page: MIDDLE, swiping: false, dragging: false };

const Pages = createMaterialTopTabNavigator();
const RenderPage = createContext(null);
const usePager = create(() => AT_REST);

const moodAfter = (mood, steps) => RING.at((RING.indexOf(mood) + steps) % RING.length);

function turnTo({ index }) {
  const steps = index - usePager.getState().page;
  usePager.setState({ page: index });
  pickMood(moodAfter(useDiscovery.getState().mood, steps));
}

function DrawnPage({ steps }) {
  const renderPage = useContext(RenderPage);
  const mood = moodAfter(useMood(), steps);
  // A drag with a mouse ends in a click, which must not open the card under it.
  const pointerEvents = usePager((pager) => (pager.dragging ? "none" : "auto"));
  return <View style={{ flex: 1, pointerEvents }}>{renderPage(mood)}</View>;
}

// Only the page in view is drawn, and its neighbours for the length of a swipe.
function Page({ route }) {
  const { page, swiping } = usePager();
  const steps = Number(route.name) - page;
  return Math.abs(steps) <= Number(swiping) ? <DrawnPage steps={steps} /> : null;
}

const Pager = memo(function Pager() {
  const container = useNavigationContainerRef();
  const settling = useRef(null);

  function settle() {
    const { page } = usePager.getState();
    const atAnEnd = page === 0 || page === PAGE_NAMES.length - 1;
    usePager.setState({ ...AT_REST, page: atAnEnd ? MIDDLE : page });
    if (atAnEnd) container.navigate(PAGE_NAMES[MIDDLE]);
  }
  const listeners = {
    swipeStart() {
      clearTimeout(settling.current);
      usePager.setState({ swiping: true, dragging: true });
    },
    swipeEnd() {
      clearTimeout(settling.current);
      usePager.setState({ dragging: false });
      settling.current = setTimeout(settle, SETTLE_MS);
    },
  };
  useEffect(
    () => () => {
      clearTimeout(settling.current);
      usePager.setState(AT_REST);
    },
    [],
  );

  return (
    <NavigationIndependentTree>
      <NavigationContainer ref={container} theme={useTheme()} documentTitle={{ enabled: false }} onStateChange={turnTo}>
        <Pages.Navigator
          initialRouteName={PAGE_NAMES[MIDDLE]}
          backBehavior="none"
          keyboardDismissMode="none"
          tabBar={() => null}
          screenOptions={{ animationEnabled: false }}
          screenListeners={listeners}
        >
          {PAGE_NAMES.map((name) => (
            <Pages.Screen key={name} name={name} component={Page} />
          ))}
        </Pages.Navigator>
      </NavigationContainer>
    </NavigationIndependentTree>
  );
});

export function MoodPager({ renderPage }) {
  return (
    <RenderPage value={renderPage}>
      <Pager />
    </RenderPage>
  );
}
