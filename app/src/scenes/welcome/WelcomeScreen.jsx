import { MOODS } from "@mood-events/core";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Button } from "@/components/Button";
import { LanguagePicker } from "@/components/LanguagePicker";
import { moodLook } from "@/components/moodLooks";
import { Band } from "@/components/Screen";
import { Text } from "@/components/Text";
import { colors, layout } from "@/theme/tokens";

const ARCH_HEIGHTS = [88, 116, 144, 116, 88];

/** The icon's portico, with a Mood in each arch. */
function Portico() {
  return (
    <View aria-hidden className="flex-row items-end justify-center gap-3">
      {ARCH_HEIGHTS.map((height, index) => {
        const { icon: Icon, tint } = moodLook(MOODS[index].id);
        return (
          <View key={index} className="max-w-16 flex-1 items-center rounded-t-full pt-5" style={{ height, backgroundColor: tint }}>
            <Icon size={26} color={colors.heading} />
          </View>
        );
      })}
    </View>
  );
}

export function WelcomeScreen({ navigation }) {
  const { t, i18n } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-page">
      <Band />
      <ScrollView bounces={false} contentContainerStyle={{ flexGrow: 1 }}>
        <View className="grow gap-6 bg-band px-6 pt-8">
          <View className="grow justify-center gap-2">
            <Text variant="title" tone="onBand" heading={1} className="text-center">
              {t("common.appName")}
            </Text>
            <Text variant="lead" weight="regular" tone="onBand" className="text-center">
              {t("account.pitch")}
            </Text>
          </View>
          <Portico />
        </View>
        <View className="gap-3 px-4 pt-6" style={{ paddingBottom: bottom + layout.gutter }}>
          {/* Nothing is stored for a visitor. The choice reaches the account at sign-up. */}
          <View className="items-center">
            <LanguagePicker onPick={(language) => i18n.changeLanguage(language)} />
          </View>
          <Button className="mt-3" label={t("account.signUp")} onPress={() => navigation.navigate("SignUp")} />
          <Button variant="secondary" label={t("account.signIn")} onPress={() => navigation.navigate("SignIn")} />
          <Button variant="quiet" label={t("account.tryDemo")} onPress={() => navigation.navigate("Demo")} />
        </View>
      </ScrollView>
    </View>
  );
}
