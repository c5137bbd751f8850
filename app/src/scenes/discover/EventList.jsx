import { memo, useCallback, useDeferredValue, useEffect, useMemo, useRef } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, ScrollView, useWindowDimensions, View } from "react-native";
import { LinkedEventCard } from "@/components/LinkedEventCard";
import { RefreshControl } from "@/components/RefreshControl";
import { useTabBarClearance } from "@/components/Screen";
import { CardSkeletons, ErrorState } from "@/components/States";
import { useOnline } from "@/services/network";
import { layout, swipeable } from "@/theme/tokens";
import { AfterMidnight, ListFoot, ListHead } from "./ListParts";
import { NoEvents } from "./NoEvents";
import { isLongRun } from "./useDayEvents";

const NO_EVENTS = { id: "none" };
const USUAL_PX = { controls: 290, card: 140, compactCard: 75 };

// The strip follows what is still to start, and is not buried under the long runs and the events under way.
function rowsOf({ events, after_midnight }) {
  const rows = events.length > 0 ? events : [NO_EVENTS];
  if (after_midnight.length === 0) return rows;
  const at = events.findLastIndex((event) => event.rank.time === 1 && !isLongRun(event)) + 1;
  return [...rows.slice(0, at), { id: "night", night: after_midnight }, ...rows.slice(at)];
}

// A Mood switch draws only the cards that can be seen, in one pass. The rest follow once those are painted.
function firstScreenful(rows, windowHeight) {
  let count = 0;
  for (let filled = USUAL_PX.controls; filled < windowHeight && count < rows.length; count++) {
    filled += rows[count].rank && isLongRun(rows[count]) ? USUAL_PX.compactCard : USUAL_PX.card;
  }
  return Math.max(1, count);
}

const Card = memo(function Card({ onOpen, ...props }) {
  return <LinkedEventCard {...props} onPress={() => onOpen(props.event.id)} />;
});

function Ranked({ view, mood, actions, contentStyle }) {
  const { height } = useWindowDimensions();
  const list = view.listFor(mood);
  const rows = useMemo(() => rowsOf(list), [list]);
  const firstCount = firstScreenful(rows, height);
  const switching = useDeferredValue(mood) !== mood;
  const data = useMemo(() => (switching ? rows.slice(0, firstCount) : rows), [rows, switching, firstCount]);
  // The first cards are keyed by their place, so that the next Mood refills them and builds none.
  const keyOf = useCallback((row, index) => (index < firstCount ? String(index) : row.id), [firstCount]);

  const scroller = useRef(null);
  useEffect(() => scroller.current.scrollToOffset({ offset: 0, animated: false }), [mood]);

  const renderItem = useCallback(
    ({ item }) => {
      const card = (event) => <Card key={item.night && event.id} event={event} day={view.day} mood={mood} onOpen={actions.openEvent} />;
      if (item === NO_EVENTS) return <NoEvents view={view} mood={mood} onChooseCity={actions.chooseCity} />;
      return <View className="pb-2.5">{item.night ? <AfterMidnight>{item.night.map(card)}</AfterMidnight> : card(item)}</View>;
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
      onScroll={actions.onScroll}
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
