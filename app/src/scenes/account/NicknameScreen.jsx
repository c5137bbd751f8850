import { CALLS, CITIES, LIMITS } from "@mood-events/core";
import Check from "lucide-react-native/icons/check";
import { useController, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/components/Button";
import { Chip } from "@/components/Chip";
import { Rows, SwitchRow } from "@/components/Rows";
import { Screen } from "@/components/Screen";
import { Text } from "@/components/Text";
import { errorText, localised } from "@/i18n";
import { signOut, updateProfile } from "@/stores/session";
import { colors } from "@/theme/tokens";
import { Failure, Field } from "./fields";
import { useCallForm } from "./useCallForm";
import { useNicknameCheck } from "./useNicknameCheck";

function NicknameField({ form }) {
  const { t } = useTranslation();
  const verdict = useNicknameCheck(useWatch({ control: form.control, name: "nickname" }));
  const free = verdict === "free";
  return (
    <Field
      form={form}
      name="nickname"
      autoComplete="off"
      error={free ? undefined : verdict}
      hint={free ? t("account.setup.free") : t("account.setup.hint", { min: LIMITS.nicknameMin, max: LIMITS.nicknameMax })}
      right={<View className="w-9">{free && <Check size={20} color={colors.onSuccess} />}</View>}
    />
  );
}

function CityField({ form }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control: form.control, name: "default_city_id" });
  return (
    <View role="group" aria-label={t("settings.defaultCity")} className="gap-2">
      <Text variant="label">{t("settings.defaultCity")}</Text>
      <View className="flex-row flex-wrap gap-2">
        {CITIES.map((city) => (
          <Chip key={city.id} label={localised(city, "name")} selected={city.id === field.value} onPress={() => field.onChange(city.id)} />
        ))}
      </View>
      {fieldState.error && (
        <Text variant="small" tone="red" role="alert">
          {errorText(fieldState.error.message)}
        </Text>
      )}
    </View>
  );
}

export function NicknameScreen() {
  const { t } = useTranslation();
  const form = useCallForm(CALLS.updateMe.input, { nickname: "", default_city_id: "", searchable: true });
  const { field: searchable } = useController({ control: form.control, name: "searchable" });
  return (
    <Screen back={false} title={t("account.setup.title")} right={<Button small variant="onBand" label={t("settings.signOut")} onPress={signOut} />}>
      <NicknameField form={form} />
      <CityField form={form} />
      <Rows>
        <SwitchRow
          label={t("settings.searchable")}
          description={t("settings.searchableNote")}
          value={searchable.value}
          onValueChange={searchable.onChange}
        />
      </Rows>
      <Failure code={form.failure} />
      <Button label={t("account.setup.continue")} busy={form.busy} onPress={form.submit(updateProfile)} />
    </Screen>
  );
}
