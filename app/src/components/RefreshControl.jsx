import { RefreshControl as SystemControl } from "react-native";
import { colors } from "@/theme/tokens";

export function RefreshControl(props) {
  return <SystemControl tintColor={colors.band} colors={[colors.band]} {...props} />;
}
