import { WebView } from "react-native-webview";
import { colors } from "@/theme/tokens";

const isOwnPage = ({ url }) => url === "about:blank";

export function MapFrame({ html }) {
  return (
    <WebView
      source={{ html }}
      onShouldStartLoadWithRequest={isOwnPage}
      scrollEnabled={false}
      // The page lays out its own labels, and Android would otherwise enlarge them past the room that they were given.
      textZoom={100}
      importantForAccessibility="no-hide-descendants"
      style={{ backgroundColor: colors.page }}
    />
  );
}
