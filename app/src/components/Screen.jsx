import { useFocusEffect, useNavigation } from "@react-navigation/native";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import { useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { BackHandler, Platform, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { layout } from "@/theme/tokens";
import { OfflineBanner } from "./Banners";
import { IconButton } from "./IconButton";
import { KeyboardScroll } from "./keyboard";
import { Text } from "./Text";

const TITLE_FOLDS_AT = 40;

/** The slate band, from the top of the status bar. */
export function Band({ children }) {
  return (
    <View className="bg-band" style={{ paddingTop: useSafeAreaInsets().top }}>
      {children}
    </View>
  );
}

/** The room that a tab's list leaves at its end, to clear the floating tab bar. */
export const useTabBarClearance = () => Math.max(useSafeAreaInsets().bottom, layout.tabBarMargin) + layout.tabBarHeight + layout.gutter;

/** One of the five tabs. With `scroll={false}` the children fill it, and their list clears the tab bar with `useTabBarClearance`. */
export function TabScreen({ title, right, scroll = true, refreshControl, children }) {
  const paddingBottom = useTabBarClearance();
  return (
    <View className="flex-1 bg-page">
      <Band>
        <View className="min-h-16 flex-row items-center gap-2 px-4 py-2">
          <Text variant="title" tone="onBand" heading={1} className="flex-1">
            {title}
          </Text>
          {right}
        </View>
      </Band>
      <OfflineBanner />
      {scroll ? (
        <KeyboardScroll refreshControl={refreshControl}>
          <View className="grow gap-4 p-4" style={{ paddingBottom }}>
            {children}
          </View>
        </KeyboardScroll>
      ) : (
        children
      )}
    </View>
  );
}

/** Makes Android's Back do what the screen's own does, where that is a step within the screen. */
function useSystemBack(onBack) {
  useFocusEffect(
    useCallback(() => {
      if (!onBack || Platform.OS === "web") return undefined;
      const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
        onBack();
        return true;
      });
      return () => subscription.remove();
    }, [onBack]),
  );
}

function BackButton({ onPress }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  useSystemBack(onPress);
  // A screen opened from a link may have none under it.
  const goBack = () => (navigation.canGoBack() ? navigation.goBack() : navigation.replace(navigation.getState().routeNames[0]));
  return <IconButton label={t("common.back")} icon={ChevronLeft} size={26} tone="onBand" onPress={onPress ?? goBack} />;
}

/**
 * A screen of the stack. Its large title folds into the bar as it scrolls; `compact`, or `scroll={false}`, keeps it there.
 * `header` goes on the band under the title, and `footer` stays at the bottom.
 */
export function Screen({ title, right, header, footer, back = true, onBack, scroll = true, compact = !scroll, refreshControl, children }) {
  const { bottom } = useSafeAreaInsets();
  const [folded, setFolded] = useState(false);
  const onScroll = ({ nativeEvent }) => setFolded(nativeEvent.contentOffset.y > TITLE_FOLDS_AT);
  return (
    <View className="flex-1 bg-page" style={{ paddingBottom: scroll && !footer ? 0 : bottom }}>
      <Band>
        <View className={`min-h-14 flex-row items-center gap-1 pr-2 ${back ? "pl-1" : "pl-4"}`}>
          {back && <BackButton onPress={onBack} />}
          <View className="flex-1">
            {(compact || folded) && (
              <Text variant="lead" tone="onBand" numberOfLines={1} heading={compact ? 1 : undefined} aria-hidden={!compact}>
                {title}
              </Text>
            )}
          </View>
          {right}
        </View>
        {compact && header && <View className="gap-2 px-4 pb-2 pt-1">{header}</View>}
      </Band>
      <OfflineBanner />
      {scroll ? (
        <KeyboardScroll refreshControl={refreshControl} onScroll={onScroll} scrollEventThrottle={32}>
          {!compact && (
            <View className="gap-3 bg-band px-4 pb-5">
              <Text variant="title" tone="onBand" heading={1}>
                {title}
              </Text>
              {header}
            </View>
          )}
          <View className="grow gap-4 p-4" style={{ paddingBottom: layout.gutter + (footer ? 0 : bottom) }}>
            {children}
          </View>
        </KeyboardScroll>
      ) : (
        <View className="flex-1">{children}</View>
      )}
      {footer && <View className="gap-2 border-t border-divider bg-card px-4 py-3">{footer}</View>}
    </View>
  );
}
