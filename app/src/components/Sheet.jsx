import X from "lucide-react-native/icons/x";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { layout } from "@/theme/tokens";
import { IconButton } from "./IconButton";
import { Overlay } from "./Overlay";
import { SheetPanel } from "./SheetPanel";
import { Text } from "./Text";

/** The one bottom sheet. It is open for as long as it is rendered, and its content scrolls. */
export function Sheet({ title, onClose, children }) {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  return (
    <Overlay label={title} onClose={onClose} className="justify-end">
      <SheetPanel onClose={onClose}>
        <View className="gap-3 px-4" style={{ paddingBottom: bottom + layout.gutter }}>
          <View className="flex-row items-center">
            <Text variant="section" heading={2} className="flex-1">
              {title}
            </Text>
            <IconButton label={t("common.close")} icon={X} onPress={onClose} className="-mr-2" />
          </View>
          {children}
        </View>
      </SheetPanel>
    </Overlay>
  );
}
