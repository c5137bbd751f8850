// react-native-web's own does nothing. A ScrollView renders itself as the child of its refresh control.
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";
import { colors, floating } from "@/theme/tokens";

const PULL_PX = 90;

export function RefreshControl({ refreshing, onRefresh, children }) {
  const { t } = useTranslation();
  const start = useRef(null);
  const [pulled, setPulled] = useState(0);

  const onTouchStart = ({ currentTarget, nativeEvent }) => {
    const { pageX, pageY } = nativeEvent.touches[0];
    start.current = currentTarget.firstElementChild.scrollTop <= 0 ? { pageX, pageY } : null;
  };
  const onTouchMove = ({ nativeEvent }) => {
    if (!start.current) return;
    const { pageX, pageY } = nativeEvent.touches[0];
    const down = pageY - start.current.pageY;
    setPulled(down > Math.abs(pageX - start.current.pageX) ? Math.min(1, down / PULL_PX) : 0);
  };
  const onTouchEnd = () => {
    if (pulled === 1) onRefresh();
    setPulled(0);
  };

  const shown = refreshing ? 1 : pulled;
  return (
    <View className="flex-1" onTouchStart={onTouchStart} onTouchMove={onTouchMove} onTouchEnd={onTouchEnd} onTouchCancel={() => setPulled(0)}>
      {children}
      {shown > 0 && (
        <View className="absolute self-center rounded-full bg-card p-2" style={[floating, { top: shown * 48 - 32, opacity: shown }]}>
          <ActivityIndicator aria-label={t("common.loading")} color={colors.band} />
        </View>
      )}
    </View>
  );
}
