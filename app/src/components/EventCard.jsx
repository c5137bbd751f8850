import { categoryById, listedMoods, moodById, scheduleOf } from "@mood-events/core";
import Heart from "lucide-react-native/icons/heart";
import Ticket from "lucide-react-native/icons/ticket";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import { localised } from "@/i18n";
import { placeText, whenText } from "@/i18n/eventText";
import { colors } from "@/theme/tokens";
import { Badges } from "./Badge";
import { statusBadges } from "./eventBadges";
import { Glyph } from "./Glyph";
import { IconButton } from "./IconButton";
import { moodLook } from "./moodLooks";
import { PlainView } from "./plain";
import { FIXED_CAPTION, Text } from "./Text";
import { toggleState } from "./toggleState";
import { Touchable } from "./Touchable";

const NO_MOOD = { icon: Ticket, tint: colors.rail };
// A browser reads a button's own text, which then matches whatever part of the card is in view.
const NAMED_BY_ITS_TEXT = Platform.OS === "web" ? { "aria-label": undefined } : {};

/**
 * Reads no store. `day` is the day that the list is about, and without it the card gives its date. `mood` is the picked Mood, which
 * takes the badge from the event's strongest. It has a heart if it has `onToggleSave`. `note` is one more line of text.
 */
export function EventCard({ event, now, day, mood, note, saved = false, onPress, onToggleSave, className }) {
  const { t } = useTranslation();
  const moodIds = listedMoods(event.moods);
  const moodId = moodIds.includes(mood) ? mood : moodIds[0];
  const { icon, tint } = moodId ? moodLook(moodId) : NO_MOOD;
  const compact = scheduleOf(event).longRun;
  const [when, place] = [whenText(event, { day, now }), placeText(event)];
  const moodBadge = moodId && { label: localised(moodById(moodId)), tint };
  const badges = [...(moodBadge && !compact ? [moodBadge] : []), ...statusBadges(event, { day, now })];
  const category = localised(categoryById(event.category));
  const spoken = [event.title, when, place, note, ...badges.map(({ label }) => label), compact ? moodBadge?.label : category];
  const timeless = when === t("event.noTime");
  const time = (
    <Text variant="small" weight={timeless ? "regular" : "semibold"} tone={timeless ? "body" : "title"} numberOfLines={2} className="shrink">
      {when}
      {compact && Boolean(place) && <Text variant="small">{` · ${place}`}</Text>}
    </Text>
  );

  // The rail is drawn first and read last.
  return (
    <PlainView testID="event-card" className={className}>
      <Touchable
        label={spoken.filter(Boolean).join(", ")}
        {...NAMED_BY_ITS_TEXT}
        onPress={onPress}
        className={`flex-row-reverse overflow-hidden rounded-card border-outline bg-card ${compact ? "border" : "min-h-28 border-2"}`}
      >
        <PlainView className={`flex-1 px-3 ${compact ? "py-2" : "py-2.5"}`}>
          <Text testID="event-title" variant="label" numberOfLines={compact ? 2 : 3} className={onToggleSave ? "mr-8" : ""}>
            {event.title}
          </Text>
          {compact && time}
          {!compact && Boolean(place) && (
            <Text variant="small" tone="title" numberOfLines={1}>
              {place}
            </Text>
          )}
          {Boolean(note) && <Text variant="small">{note}</Text>}
          {(!compact || badges.length > 0) && (
            <PlainView className="mt-auto flex-row flex-wrap items-center justify-between gap-1 pt-1.5">
              {!compact && time}
              <Badges badges={badges} className="shrink" />
            </PlainView>
          )}
        </PlainView>
        <PlainView className={`items-center justify-center gap-1 ${compact ? "w-12" : "w-20 px-1"}`} style={{ backgroundColor: tint }}>
          <Glyph icon={icon} size={compact ? 20 : 28} color={colors.heading} />
          {!compact && (
            <Text variant="caption" weight="semibold" tone="heading" {...FIXED_CAPTION}>
              {category}
            </Text>
          )}
        </PlainView>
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
    </PlainView>
  );
}
