import { useNavigation } from "@react-navigation/native";
import SearchX from "lucide-react-native/icons/search-x";
import { useTranslation } from "react-i18next";
import { SectionList, View } from "react-native";
import { LinkedEventCard } from "@/components/LinkedEventCard";
import { MoodChips } from "@/components/MoodChips";
import { Section } from "@/components/Section";
import { EmptyState } from "@/components/States";
import { Text } from "@/components/Text";
import { pickMood } from "@/stores/discovery";

const GROUPS = ["all", "some", "near"];

/** It is not given the query, so it cannot answer one query differently from another. */
export function NothingFound() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const browse = (mood) => {
    pickMood(mood);
    navigation.popTo("Tabs", { screen: "Discover" });
  };
  return (
    <View testID="nothing-found" className="gap-4">
      <EmptyState role="status" icon={SearchX} title={t("search.empty")} message={t("search.emptyHint")} />
      <Section title={t("discover.question")}>
        <MoodChips onPick={browse} />
      </Section>
    </View>
  );
}

/** The events in the server's order, grouped by how well they match. `standIn` shows while there are none. */
export function Results({ events = [], day, standIn }) {
  const { t } = useTranslation();
  const sections = GROUPS.map((key) => ({ key, data: events.filter(({ match }) => match === key) })).filter(({ data }) => data.length);
  // When every event has every word there is nothing to tell apart.
  const headingOf = ({ key, data: { length } }) =>
    key === "all" && sections.length === 1 ? t("discover.count", { count: length }) : `${t(`search.groups.${key}`)} · ${length}`;
  return (
    <SectionList
      testID="search-results"
      sections={sections}
      keyExtractor={({ id }) => id}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      stickySectionHeadersEnabled={false}
      ListEmptyComponent={<View className="px-4 pb-4 pt-2">{standIn}</View>}
      renderSectionHeader={({ section }) => (
        <Text variant="lead" heading={2} className="px-4 py-2">
          {headingOf(section)}
        </Text>
      )}
      renderItem={({ item }) => (
        <LinkedEventCard event={item} day={day} note={t("search.matched", { words: item.matched_words.join(", ") })} className="mx-4 pb-2.5" />
      )}
    />
  );
}
