import { useCallback, useEffect, useMemo, useState } from "react";
import { useWindowDimensions, View } from "react-native";
import { CitySheet } from "@/components/CitySheet";
import { useMood } from "@/stores/discovery";
import { EventList } from "./EventList";
import { Question, Staleness, Where } from "./HeaderParts";
import { MoodPager } from "./MoodPager";
import { MoodRow } from "./MoodRow";
import { useDayEvents } from "./useDayEvents";
import { useTabSwipe } from "./useTabSwipe";

const FOLD_AFTER_PX = 80;

export function DiscoverScreen({ navigation }) {
  const view = useDayEvents();
  const mood = useMood();
  const tabSwipe = useTabSwipe(navigation);
  const { height } = useWindowDimensions();
  const [choosingCity, setChoosingCity] = useState(false);

  // A new list starts at its top, so what was folded for another opens again.
  const [folded, setFolded] = useState(false);
  useEffect(() => setFolded(false), [view.city, view.day, mood]);

  const actions = useMemo(
    () => ({
      openEvent: (eventId) => navigation.navigate("Event", { eventId }),
      openTastes: () => navigation.navigate("Tastes"),
      chooseCity: () => setChoosingCity(true),
      onScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
        // A list that would fit once folded is left alone, or it would spring back and unfold.
        const longEnough = contentSize.height > layoutMeasurement.height + height / 2;
        if (contentOffset.y <= 0) setFolded(false);
        else if (contentOffset.y > FOLD_AFTER_PX && longEnough) setFolded(true);
      },
    }),
    [navigation, height],
  );
  const renderPage = useCallback((pageMood) => <EventList view={view} mood={pageMood} actions={actions} />, [view, actions]);

  return (
    <View className="flex-1 bg-page" {...tabSwipe.off}>
      <View>
        <Where navigation={navigation} tabSwipe={tabSwipe} folded={folded} />
        <Staleness view={view} />
        <Question folded={folded} clearable={mood !== null} tabSwipe={tabSwipe} />
        {folded && <View className="h-2" />}
        <MoodRow counts={view.listFor?.(null).mood_counts} />
      </View>
      <View className="flex-1">
        <MoodPager renderPage={renderPage} />
      </View>
      {choosingCity && <CitySheet onClose={() => setChoosingCity(false)} />}
    </View>
  );
}
