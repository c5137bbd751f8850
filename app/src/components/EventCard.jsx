import { categoryById, listedMoods, moodById, scheduleOf } from "@mood-events/core";
import Heart from "lucide-react-native/icons/heart";
import Ticket from "lucide-react-native/icons/ticket";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { localised } from "@/i18n";
import { placeText, whenText } from "@/i18n/eventText";
import { colors } from "@/theme/tokens";
import { Badge } from "./Badge";
import { statusBadges } from "./eventBadges";
import { IconButton } from "./IconButton";
import { moodLook } from "./moodLooks";
import { Text } from "./Text";
import { toggleState } from "./toggleState";
import { Touchable } from "./Touchable";

const NO_MOOD = { icon: Ticket, tint: colors.rail };

/**
 * Reads no store. `day` is the day that the list is about, and without it the card gives its date. `mood` is the picked Mood, which
 * takes the badge from the event's strongest. It has a heart if it has `onToggleSave`. `note` is one more line of text.
 */
export function EventCard({ event, now, day, mood, note, saved = false, onPress, onToggleSave }) {
  const { t } = useTranslation();
  const moodIds = listedMoods(event.moods);
  const moodId = moodIds.includes(mood) ? mood : moodIds[0];
  const { icon: Icon, tint } = moodId ? moodLook(moodId) : NO_MOOD;
  const compact = scheduleOf(event).longRun;
  const [when, place] = [whenText(event, { day, now }), placeText(event)];
  const moodBadge = moodId && { label: localised(moodById(moodId)), tint };
  const badges = [...(moodBadge && !compact ? [moodBadge] : []), ...statusBadges(event, { day, now })];
  const spoken = [event.title, when, place, compact && moodBadge?.label, ...badges.map(({ label }) => label), note];

  return (
    <View testID="event-card">
      <Touchable
        label={spoken.filter(Boolean).join(", ")}
        onPress={onPress}
        className={`flex-row overflow-hidden rounded-card bg-card ${compact ? "border border-outline" : "min-h-28 border-2 border-outline"}`}
      >
        <View className={`items-center justify-center gap-1 ${compact ? "w-12" : "w-20 px-1"}`} style={{ backgroundColor: tint }}>
          <Icon size={compact ? 20 : 28} color={colors.heading} />
          {!compact && (
            <Text variant="caption" weight="semibold" tone="heading" numberOfLines={1} className="max-w-full">
              {localised(categoryById(event.category))}
            </Text>
          )}
        </View>
        <View className={`flex-1 justify-center px-3 ${compact ? "py-2" : "gap-0.5 py-2.5"}`}>
          <Text testID="event-title" variant="label" numberOfLines={compact ? 2 : 3} className={onToggleSave ? "mr-8" : ""}>
            {event.title}
          </Text>
          <Text variant="small" numberOfLines={2}>
            <Text variant="small" weight="semibold" tone="title">
              {when}
            </Text>
            {place && ` · ${place}`}
          </Text>
          {Boolean(note) && <Text variant="small">{note}</Text>}
          {badges.length > 0 && (
            <View className="mt-1 flex-row flex-wrap gap-1">
              {badges.map((badge, index) => (
                <Badge key={index} {...badge} />
              ))}
            </View>
          )}
        </View>
      </Touchable>
      {onToggleSave && (
        <IconButton
          label={t("event.saveNamed", { title: event.title })}
          {...toggleState(saved)}
          icon={Heart}
          tone={saved ? "red" : "band"}
          filled={saved}
          onPress={onToggleSave}
          className="absolute right-1 top-0.5"
        />
      )}
    </View>
  );
}
