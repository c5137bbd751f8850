import { useNavigation } from "@react-navigation/native";
import User from "lucide-react-native/icons/user";
import UserPlus from "lucide-react-native/icons/user-plus";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AnswerButtons } from "@/components/AnswerButtons";
import { Button } from "@/components/Button";
import { Row } from "@/components/Rows";
import { useAction } from "@/components/useAction";
import { changeFriend } from "@/stores/friends";

export function FriendRow({ person, description }) {
  const navigation = useNavigation();
  return <Row icon={User} label={person.nickname} description={description} onPress={() => navigation.navigate("Friend", { userId: person.id })} />;
}

export function IncomingRow({ person }) {
  return (
    <View>
      <Row icon={UserPlus} label={person.nickname} />
      <View className="px-4 pb-3">
        <AnswerButtons subject={person.nickname} onAnswer={(status) => changeFriend("answerFriend", { user_id: person.id, status })} />
      </View>
    </View>
  );
}

export function OutgoingRow({ person }) {
  const { t } = useTranslation();
  return <Row icon={User} label={person.nickname} description={t("friends.requested")} />;
}

export function StrangerRow({ person }) {
  const { t } = useTranslation();
  const [run, busy] = useAction();
  const add = () => run(() => changeFriend("requestFriend", { user_id: person.id }));
  const button = <Button small label={t("friends.add")} spokenLabel={t("friends.addPerson", { name: person.nickname })} busy={busy} onPress={add} />;
  return <Row icon={User} label={person.nickname} right={button} />;
}
