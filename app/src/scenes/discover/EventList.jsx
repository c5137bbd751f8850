import { memo, useCallback, useEffect, useMemo, useRef } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, ScrollView, useWindowDimensions } from "react-native";
import { EventCard } from "@/components/EventCard";
import { RefreshControl } from "@/components/RefreshControl";
import { useTabBarClearance } from "@/components/Screen";
import { CardSkeletons, ErrorState } from "@/components/States";
import { useSaveToggle } from "@/components/useSaveToggle";
import { useOnline } from "@/services/network";
import { layout, swipeable } from "@/theme/tokens";
import { AfterMidnight, ListFoot, ListHead } from "./ListParts";
import { NoEvents } from "./NoEvents";
import { isLongRun } from "./useDayEvents";
import { usePainted } from "./usePainted";

const NO_EVENTS = { id: "none" };
const USUAL_PX = { controls: 290, card: 122, compactCard: 75 };

// The strip follows what is still to start, and is not buried under the long runs and the events under way.
function rowsOf({ events, after_midnight }) {
  const rows = events.length > 0 ? events : [NO_EVENTS];
  if (after_midnight.length === 0) return rows;
  const at = events.findLastIndex((event) => event.rank.time === 1 && !isLongRun(event)) + 1;
  return [...rows.slice(0, at), { id: "night", night: after_midnight }, ...rows.slice(at)];
}

// A Mood switch draws only the cards that are above the tab bar, in one pass. The rest follow once those are painted.
function firstScreenful(rows, height) {
  let count = 0;
  for (let filled = USUAL_PX.controls; filled < height && count < rows.length; count++) {
    filled += rows[count].rank && isLongRun(rows[count]) ? USUAL_PX.compactCard : USUAL_PX.card;
  }
  return Math.max(1, count);
}

// The pager is a navigation tree of its own, so a card cannot open the detail by itself.
const Card = memo(function Card({ onOpen, ...props }) {
  const [saved, toggle] = useSaveToggle(props.event);
  return <EventCard {...props} saved={saved} onToggleSave={toggle} onPress={() => onOpen(props.event.id)} />;
});

function Ranked({ view, mood, actions, contentStyle }) {
  const { height } = useWindowDimensions();
  const list = view.listFor(mood);
  const rows = useMemo(() => rowsOf(list), [list]);
  const firstCount = firstScreenful(rows, height - contentStyle.paddingBottom);
  const switching = usePainted(mood) !== mood;
  const data = useMemo(() => (switching ? rows.slice(0, firstCount) : rows), [rows, switching, firstCount]);
  // The first cards are keyed by their place, so that the next Mood refills them and builds none.
  const keyOf = useCallback((row, index) => (index < firstCount ? String(index) : row.id), [firstCount]);

  const scroller = useRef(null);
  const scrolled = useRef(false);
  const onScroll = (event) => {
    scrolled.current = event.nativeEvent.contentOffset.y > 0;
    actions.onScroll(event);
  };
  // Even a scroll to where it is already makes a browser lay the page out.
  useEffect(() => {
    if (scrolled.current) scroller.current.scrollToOffset({ offset: 0, animated: false });
  }, [mood]);

  const renderItem = useCallback(
    ({ item }) => {
      const card = (event) => (
        <Card key={item.night && event.id} event={event} day={view.day} now={view.now} mood={mood} onOpen={actions.openEvent} className="pb-2.5" />
      );
      if (item === NO_EVENTS) return <NoEvents view={view} mood={mood} onChooseCity={actions.chooseCity} />;
      return item.night ? <AfterMidnight>{item.night.map(card)}</AfterMidnight> : card(item);
    },
    [view, mood, actions],
  );
  return (
    <FlatList
      testID="event-list"
      ref={scroller}
      data={data}
      keyExtractor={keyOf}
      renderItem={renderItem}
      initialNumToRender={firstCount}
      maxToRenderPerBatch={6}
      windowSize={5}
      scrollEventThrottle={32}
      contentContainerStyle={contentStyle}
      onScroll={onScroll}
      refreshControl={<RefreshControl refreshing={view.refreshing} onRefresh={view.refresh} />}
      ListHeaderComponent={<ListHead count={list.events.length} hasLongRuns={view.longRunsFor(mood) > 0} onOpenTastes={actions.openTastes} />}
      ListFooterComponent={<ListFoot view={view} />}
    />
  );
}

/** One Mood's page of the day in `view`. */
export const EventList = memo(function EventList({ view, mood, actions }) {
  const { t } = useTranslation();
  const online = useOnline();
  const contentStyle = { ...swipeable, flexGrow: 1, paddingHorizontal: layout.gutter, paddingBottom: useTabBarClearance() };
  if (view.listFor) return <Ranked key={`${view.city} ${view.day}`} view={view} mood={mood} actions={actions} contentStyle={contentStyle} />;
  return (
    <ScrollView tabIndex={0} contentContainerStyle={[contentStyle, { paddingTop: layout.gutter }]}>
      {view.error ? <ErrorState message={online ? undefined : t("discover.notStored")} onRetry={view.refresh} /> : <CardSkeletons />}
    </ScrollView>
  );
});
