// What a friend shares. Null means that they do not.
import { CATEGORIES, MOODS } from "@mood-events/core";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Badges } from "@/components/Badge";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { LinkedEventCard } from "@/components/LinkedEventCard";
import { moodLook } from "@/components/moodLooks";
import { Section } from "@/components/Section";
import { Text } from "@/components/Text";
import { localised } from "@/i18n";

const SAVES_AT_ONCE = 20;
const TASTES = [
  ...MOODS.map((item) => ({ key: `mood:${item.id}`, item, look: moodLook(item.id) })),
  ...CATEGORIES.map((item) => ({ key: `category:${item.id}`, item })),
];
const WEIGHTS = { "friends.likes": 1, "friends.dislikes": -1 };

export function SharedTastes({ friend: { nickname: name, tastes } }) {
  const { t } = useTranslation();
  const groups = Object.entries(WEIGHTS)
    .map(([title, weight]) => ({ title, chosen: TASTES.filter(({ key }) => tastes?.[key] === weight) }))
    .filter(({ chosen }) => chosen.length > 0);
  return (
    <Section title={t("friends.tastes")}>
      <Card className="gap-3">
        {groups.length === 0 && <Text>{t(tastes ? "friends.tastesNone" : "friends.tastesPrivate", { name })}</Text>}
        {groups.map(({ title, chosen }) => (
          <View key={title} className="gap-1">
            <Text variant="label">{t(title)}</Text>
            <Badges badges={chosen.map(({ item, look }) => ({ label: localised(item), ...look }))} />
          </View>
        ))}
      </Card>
    </Section>
  );
}

export function SharedSaves({ friend: { nickname: name, saves } }) {
  const { t } = useTranslation();
  const [shown, setShown] = useState(SAVES_AT_ONCE);
  return (
    <Section title={t("friends.saves")}>
      {!saves?.length && (
        <Card>
          <Text>{t(saves ? "friends.savesNone" : "friends.savesPrivate", { name })}</Text>
        </Card>
      )}
      {saves?.slice(0, shown).map((event) => (
        <LinkedEventCard key={event.id} event={event} />
      ))}
      {saves?.length > shown && <Button variant="quiet" label={t("friends.more")} onPress={() => setShown(shown + SAVES_AT_ONCE)} />}
    </Section>
  );
}
