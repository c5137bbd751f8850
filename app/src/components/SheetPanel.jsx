import BottomSheet, { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { StyleSheet, useWindowDimensions } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { colors, radii } from "@/theme/tokens";

export function SheetPanel({ onClose, children }) {
  const { height } = useWindowDimensions();
  return (
    <GestureHandlerRootView style={StyleSheet.absoluteFill} pointerEvents="box-none">
      <BottomSheet
        accessible={false}
        enablePanDownToClose
        maxDynamicContentSize={height * 0.9}
        onClose={onClose}
        backgroundStyle={{ backgroundColor: colors.page, borderRadius: radii.button }}
        handleIndicatorStyle={{ backgroundColor: colors.outline }}
      >
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">{children}</BottomSheetScrollView>
      </BottomSheet>
    </GestureHandlerRootView>
  );
}
