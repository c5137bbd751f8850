import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "./Button";
import { useAction } from "./useAction";

/** Accept and Decline, for a request or an invite that a screen reader knows as `subject`. `onAnswer` gets "accepted" or "declined". */
export function AnswerButtons({ subject, onAnswer }) {
  const { t } = useTranslation();
  const [run, busy] = useAction();
  const button = (answer, variant) => {
    const label = t(`friends.answers.${answer}`);
    const send = () => run(() => onAnswer(answer));
    return <Button small variant={variant} label={label} spokenLabel={`${label}: ${subject}`} disabled={busy} onPress={send} className="flex-1" />;
  };
  return (
    <View className="flex-row gap-2">
      {button("accepted", "primary")}
      {button("declined", "secondary")}
    </View>
  );
}
