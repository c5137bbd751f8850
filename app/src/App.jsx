import "./theme/global.css";
import { useFonts } from "expo-font";
import { StatusBar } from "expo-status-bar";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { KeyboardProvider } from "./components/keyboard";
import { Notices } from "./components/Notices";
import { Navigation } from "./navigation/Navigation";
import { runClock } from "./services/clock";
import { restoreApp } from "./stores/startup";
import { fontFiles } from "./theme/fonts";
import { layout, swipeable } from "./theme/tokens";

export function App() {
  const { language } = useTranslation().i18n;
  const [fontsLoaded, fontError] = useFonts(fontFiles);
  const [restored, setRestored] = useState(false);

  useEffect(runClock, []);
  useEffect(() => void restoreApp().finally(() => setRestored(true)), []);
  useEffect(() => {
    if (Platform.OS === "web") document.documentElement.lang = language;
  }, [language]);

  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <StatusBar style="light" />
          <View className="flex-1 items-center bg-outline-soft">
            <View role="main" className="w-full flex-1 overflow-hidden bg-page" style={[swipeable, { maxWidth: layout.column }]}>
              {restored && (fontsLoaded || fontError) && <Navigation />}
              <Notices />
            </View>
          </View>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
