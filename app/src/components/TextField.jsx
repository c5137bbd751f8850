import { useId } from "react";
import { TextInput, View } from "react-native";
import { colors, smooth } from "@/theme/tokens";
import { Text } from "./Text";

/** `error` takes the place of `hint`. `right` sits inside the box, at its end. Other props, `ref` too, go to the TextInput. */
export function TextField({ label, hideLabel, error, hint, icon: Icon, right, className = "", ...props }) {
  const noteId = useId();
  const note = error || hint;
  return (
    <View className={`gap-1 ${className}`}>
      {!hideLabel && <Text variant="label">{label}</Text>}
      <View className={`flex-row items-center rounded-chip border-2 bg-card ${error ? "border-red" : "border-outline"}`} style={smooth}>
        {Icon && (
          <View className="pl-3">
            <Icon size={20} color={colors.body} />
          </View>
        )}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          aria-describedby={note ? noteId : undefined}
          placeholderTextColor={colors.body}
          className="min-h-11 min-w-0 flex-1 rounded-chip px-3 py-2 font-regular text-base text-heading"
          {...props}
        />
        {right}
      </View>
      {Boolean(note) && (
        <Text id={noteId} variant="small" tone={error ? "red" : "body"} role={error ? "alert" : undefined}>
          {note}
        </Text>
      )}
    </View>
  );
}
