import { FlashList } from "@shopify/flash-list";
import { memo, useCallback, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { LinkedEventCard } from "@/components/LinkedEventCard";
import { RefreshControl } from "@/components/RefreshControl";
import { useTabBarClearance } from "@/components/Screen";
import { CardSkeletons, ErrorState } from "@/components/States";
import { useOnline } from "@/services/network";
import { layout } from "@/theme/tokens";
import { AfterMidnight, ListFoot, ListHead } from "./ListParts";
import { NoEvents } from "./NoEvents";
import { isLongRun } from "./useDayEvents";

const NO_EVENTS = { id: "none" };
const KEEP_TOP = { disabled: true };

// The strip follows the evening's own events, and is not buried under the long runs that close the list.
function rowsOf({ events, after_midnight }) {
  const rows = events.length > 0 ? events : [NO_EVENTS];
  if (after_midnight.length === 0) return rows;
  const at = events.length > 0 ? events.findLastIndex((event) => !isLongRun(event)) + 1 : 0;
  return [...rows.slice(0, at), { id: "night", night: after_midnight }, ...rows.slice(at)];
}

const keyOf = ({ id }) => id;
const kindOf = (row) => (row.rank ? "event" : row.id);

const Card = memo(function Card({ onOpen, ...props }) {
  return <LinkedEventCard {...props} onPress={() => onOpen(props.event.id)} />;
});

function Ranked({ view, mood, actions, padding }) {
  const list = view.listFor(mood);
  const rows = useMemo(() => rowsOf(list), [list]);
  const renderItem = useCallback(
    ({ item }) => {
      const card = (event) => <Card key={item.night && event.id} event={event} day={view.day} mood={mood} onOpen={actions.openEvent} />;
      if (item === NO_EVENTS) return <NoEvents view={view} mood={mood} onChooseCity={actions.chooseCity} />;
      return <View className="pb-2.5">{item.night ? <AfterMidnight>{item.night.map(card)}</AfterMidnight> : card(item)}</View>;
    },
    [view, mood, actions],
  );
  return (
    <FlashList
      testID="event-list"
      data={rows}
      keyExtractor={keyOf}
      getItemType={kindOf}
      renderItem={renderItem}
      maintainVisibleContentPosition={KEEP_TOP}
      contentContainerStyle={padding}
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
  const padding = { paddingHorizontal: layout.gutter, paddingBottom: useTabBarClearance() };
  if (view.listFor) return <Ranked key={`${view.city} ${view.day}`} view={view} mood={mood} actions={actions} padding={padding} />;
  return (
    <ScrollView tabIndex={0} contentContainerStyle={[padding, { paddingTop: layout.gutter }]}>
      {view.error ? <ErrorState message={online ? undefined : t("discover.notStored")} onRetry={view.refresh} /> : <CardSkeletons />}
    </ScrollView>
  );
});
