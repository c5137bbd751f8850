import { LIMITS } from "@mood-events/core";
import Eye from "lucide-react-native/icons/eye";
import EyeOff from "lucide-react-native/icons/eye-off";
import { useState } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Card } from "@/components/Card";
import { IconButton } from "@/components/IconButton";
import { Text } from "@/components/Text";
import { TextField } from "@/components/TextField";
import { errorText } from "@/i18n";

/** A TextField bound to a form. `error` is a code to show while the form has none of its own. */
export function Field({ form, name, error, ...props }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control: form.control, name });
  const code = fieldState.error?.message ?? error;
  return (
    <TextField
      ref={field.ref}
      label={t(`account.fields.${name}`)}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={code && errorText(code)}
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export const EmailField = (props) => <Field name="email" inputMode="email" autoComplete="email" {...props} />;

export function PasswordField({ isNew, ...props }) {
  const { t } = useTranslation();
  const [shown, setShown] = useState(false);
  return (
    <Field
      name="password"
      secureTextEntry={!shown}
      autoComplete={isNew ? "new-password" : "current-password"}
      enterKeyHint="go"
      hint={isNew ? t("account.passwordHint", { min: LIMITS.passwordMin }) : undefined}
      right={
        <IconButton label={t(shown ? "account.hidePassword" : "account.showPassword")} icon={shown ? EyeOff : Eye} onPress={() => setShown(!shown)} />
      }
      {...props}
    />
  );
}

/** A failure that is no one field's. */
export function Failure({ code }) {
  if (!code) return null;
  return (
    <Card tone="error" role="alert">
      <Text tone="onError">{errorText(code)}</Text>
    </Card>
  );
}
