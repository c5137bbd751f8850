import { useNavigation } from "@react-navigation/native";
import HeartOff from "lucide-react-native/icons/heart-off";
import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
// Not ReanimatedSwipeable: the web version leaves Reanimated out of its first load, and Saved must open offline.
import { Swipeable } from "react-native-gesture-handler";
import { EventCard } from "@/components/EventCard";
import { Text } from "@/components/Text";
import { tapFeedback } from "@/services/haptics";
import { toast } from "@/stores/notices";
import { setSaved } from "@/stores/saves";
import { colors, radii, smooth } from "@/theme/tokens";

const SWIPE_PX = 96;

// A pressed card is translucent, and would show its underside.
const OPAQUE = { ...smooth, backgroundColor: colors.card, borderRadius: radii.card };

function Underside() {
  const { t } = useTranslation();
  return (
    <View aria-hidden className="flex-1 flex-row items-center justify-end gap-2 rounded-card bg-error px-4">
      <HeartOff size={22} color={colors.onError} />
      <Text variant="label" tone="onError">
        {t("saved.remove")}
      </Text>
    </View>
  );
}

/** Swiping it to the left unsaves it, and so does its heart. */
export function SavedCard({ event, now }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // In a browser, a drag with the mouse ends in a click, which must not count as a tap.
  const dragging = useRef(false);
  const onTap = (act) => () => dragging.current || act();

  function unsave() {
    tapFeedback();
    setSaved(event, false);
    toast(t("saved.removed"), { action: { label: t("saved.undo"), onPress: () => setSaved(event, true) } });
  }

  return (
    <Swipeable
      childrenContainerStyle={OPAQUE}
      rightThreshold={SWIPE_PX}
      renderRightActions={() => <Underside />}
      onSwipeableOpenStartDrag={() => (dragging.current = true)}
      onSwipeableWillClose={() => setTimeout(() => (dragging.current = false))}
      onSwipeableOpen={unsave}
    >
      <EventCard
        event={event}
        now={now}
        saved
        onToggleSave={onTap(unsave)}
        onPress={onTap(() => navigation.navigate("Event", { eventId: event.id }))}
      />
    </Swipeable>
  );
}
