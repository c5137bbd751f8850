import { CATEGORIES, MOODS, SAVES_FOR_BONUS } from "@mood-events/core";
import ThumbsDown from "lucide-react-native/icons/thumbs-down";
import ThumbsUp from "lucide-react-native/icons/thumbs-up";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { IconButton } from "@/components/IconButton";
import { moodLook } from "@/components/moodLooks";
import { Row, Rows } from "@/components/Rows";
import { Screen } from "@/components/Screen";
import { Section } from "@/components/Section";
import { Pending } from "@/components/States";
import { Text } from "@/components/Text";
import { toggleState } from "@/components/toggleState";
import { useAction } from "@/components/useAction";
import { tasteName } from "@/i18n/eventText";
import { useChoices } from "@/stores/discovery";
import { confirm } from "@/stores/notices";
import { refreshTastes, setTaste, setTastes, useTastes } from "@/stores/tastes";
import { useServerData } from "@/stores/useServerData";

const VERDICTS = [
  { name: "like", weight: 1, icon: ThumbsUp },
  { name: "dislike", weight: -1, icon: ThumbsDown },
];
const NEVER_USED = ["views", "searches", "people", "device"];

function TasteRow({ tasteKey, ...props }) {
  const { t } = useTranslation();
  const [run] = useAction();
  const current = useTastes(({ tastes }) => tastes[tasteKey]);
  const label = tasteName(tasteKey);
  const buttons = VERDICTS.map(({ name, weight, icon }) => {
    const on = current === weight;
    return (
      <IconButton
        key={name}
        label={t(`ranking.${name}`, { name: label })}
        icon={icon}
        {...toggleState(on)}
        tone={on ? "onBand" : "heading"}
        className={on ? "bg-band" : "bg-rail"}
        onPress={() => run(() => setTaste(tasteKey, on ? 0 : weight))}
      />
    );
  });
  return <Row label={label} right={<View className="flex-row gap-2">{buttons}</View>} {...props} />;
}

function Choices() {
  const { t } = useTranslation();
  const { tastes, savesByCategory } = useChoices();
  const [run, busy] = useAction();
  const savesText = (count) => count && t(count >= SAVES_FOR_BONUS ? "ranking.savesCounted" : "ranking.saves", { count });

  async function reset() {
    const question = { title: t("ranking.resetTitle"), message: t("ranking.resetNote"), confirmLabel: t("ranking.resetConfirm") };
    if (await confirm({ ...question, destructive: true })) await run(() => setTastes({}));
  }

  return (
    <>
      <Rows title={t("ranking.moods")}>
        {MOODS.map(({ id }) => (
          <TasteRow key={id} tasteKey={`mood:${id}`} {...moodLook(id)} />
        ))}
      </Rows>
      <Rows title={t("ranking.categories")}>
        {CATEGORIES.map(({ id }) => (
          <TasteRow key={id} tasteKey={`category:${id}`} description={savesText(savesByCategory[id])} />
        ))}
      </Rows>
      <Text variant="small">{t("ranking.savesNote", { least: SAVES_FOR_BONUS })}</Text>
      <Button variant="danger" label={t("ranking.reset")} busy={busy} disabled={Object.keys(tastes).length === 0} onPress={reset} />
    </>
  );
}

export function TastesScreen() {
  const { t } = useTranslation();
  const loaded = useTastes((state) => state.loaded);
  const { error, reload } = useServerData(refreshTastes);
  return (
    <Screen title={t("discover.tastes")}>
      <Text tone="heading">{t("ranking.inputs")}</Text>
      <Section title={t("ranking.neverTitle")}>
        <Card tone="notice" role="list" className="gap-1">
          {NEVER_USED.map((key) => (
            <Text key={key} role="listitem" variant="small" tone="heading">
              • {t(`ranking.never.${key}`)}
            </Text>
          ))}
        </Card>
      </Section>
      {loaded ? <Choices /> : <Pending error={error} onRetry={reload} />}
    </Screen>
  );
}
