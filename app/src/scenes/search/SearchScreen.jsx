// The query lives in this component's state alone: no route, no store, no storage, and no autofill history.
import { Query } from "@mood-events/core";
import Search from "lucide-react-native/icons/search";
import { useCallback, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, View } from "react-native";
import { CityPill } from "@/components/CitySheet";
import { DayStrip } from "@/components/DayStrip";
import { IconButton } from "@/components/IconButton";
import { Screen } from "@/components/Screen";
import { CardSkeletons, EmptyState, ErrorState } from "@/components/States";
import { TextField } from "@/components/TextField";
import { errorText } from "@/i18n";
import { api } from "@/services/api";
import { useCity, useDay } from "@/stores/discovery";
import { holdEvents } from "@/stores/events";
import { useServerData } from "@/stores/useServerData";
import { NothingFound, Results } from "./Results";

function StandIn({ data, error, loading, reload }) {
  const { t } = useTranslation();
  if (loading) return <CardSkeletons />;
  if (error) return <ErrorState message={errorText(error)} onRetry={reload} />;
  return data ? <NothingFound /> : <EmptyState icon={Search} title={t("search.intro")} message={t("search.privacy")} />;
}

export function SearchScreen({ navigation }) {
  const { t } = useTranslation();
  const [city, day] = [useCity(), useDay()];
  const [text, setText] = useState("");
  const [query, setQuery] = useState(null);
  const [refused, setRefused] = useState(false);

  const load = useCallback(() => api.searchEvents({ city, day, q: query }), [city, day, query]);
  const search = useServerData(query ? load : null);
  const { data, reload } = search;

  // A taste or a save made on a screen above this one changes the order.
  useEffect(() => navigation.addListener("focus", reload), [navigation, reload]);
  useEffect(() => {
    holdEvents(data?.events ?? []);
    return () => holdEvents([]);
  }, [data]);

  function submit() {
    const { success, data: words = null } = Query.safeParse(text);
    setRefused(!success);
    if (success) Keyboard.dismiss();
    if (words === query) reload();
    else setQuery(words);
  }

  function edit(typed) {
    setText(typed);
    setRefused(false);
  }

  const days = (
    <View className="-mx-4">
      <DayStrip />
    </View>
  );
  return (
    <Screen scroll={false} title={t("discover.search")} right={<CityPill />} header={days}>
      <TextField
        hideLabel
        label={t("discover.searchHint")}
        placeholder={t("search.example")}
        value={text}
        onChangeText={edit}
        onSubmitEditing={submit}
        error={refused ? errorText("bad_query") : undefined}
        right={<IconButton label={t("discover.search")} icon={Search} onPress={submit} />}
        autoFocus
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        importantForAutofill="no"
        enterKeyHint="search"
        className="px-4 pb-2 pt-3"
      />
      <Results events={data?.events} day={day} standIn={<StandIn {...search} />} />
    </Screen>
  );
}
