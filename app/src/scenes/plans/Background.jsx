import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { onNotificationTap } from "@/services/notifications";
import { startNotifications } from "@/stores/notifications";
import { goLive } from "@/stores/realtime";
import { useSession } from "@/stores/session";

export function Background() {
  const navigation = useNavigation();
  const token = useSession((session) => session.token);
  const userId = useSession((session) => session.profile?.id);
  // Events carry their summary in the profile's language, so a new language fetches the Plans again.
  const language = useSession((session) => session.profile?.language);
  useEffect(() => goLive(token), [token, language]);
  useEffect(() => startNotifications(userId), [userId]);
  useEffect(() => onNotificationTap((planId) => navigation.navigate("Plan", { planId })), [navigation]);
  return null;
}
