import { LIMITS, Query } from "@mood-events/core";
import Search from "lucide-react-native/icons/search";
import Users from "lucide-react-native/icons/users";
import X from "lucide-react-native/icons/x";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "@/components/IconButton";
import { Rows } from "@/components/Rows";
import { TabScreen } from "@/components/Screen";
import { StaleNotice } from "@/components/StaleNotice";
import { EmptyState, Pending } from "@/components/States";
import { TextField } from "@/components/TextField";
import { useRefreshControl } from "@/components/useRefreshControl";
import { refreshFriends, useFriends } from "@/stores/friends";
import { useProfile } from "@/stores/session";
import { FriendRow, IncomingRow, OutgoingRow } from "./PersonRows";
import { SearchResults } from "./SearchResults";

const LISTS = [
  { list: "incoming", title: "friends.incoming", PersonRow: IncomingRow },
  { list: "friends", title: "friends.list", PersonRow: FriendRow },
  { list: "outgoing", title: "friends.outgoing", PersonRow: OutgoingRow },
];

function Contacts() {
  const { t } = useTranslation();
  const { data, error } = useFriends();
  if (!data) return <Pending error={error} onRetry={refreshFriends} />;
  const filled = LISTS.filter(({ list }) => data[list].length > 0);
  return (
    <>
      <StaleNotice error={error} onRetry={refreshFriends} />
      {filled.length === 0 && <EmptyState icon={Users} title={t("friends.empty")} message={t("friends.emptyHint")} />}
      {filled.map(({ list, title, PersonRow }) => (
        <Rows key={list} title={t(title)}>
          {data[list].map((person) => (
            <PersonRow key={person.id} person={person} />
          ))}
        </Rows>
      ))}
    </>
  );
}

export function FriendsScreen() {
  const { t } = useTranslation();
  const profile = useProfile();
  const [typed, setTyped] = useState("");
  const { data: query } = Query.safeParse(typed);
  return (
    <TabScreen title={t("friends.title")} refreshControl={useRefreshControl(refreshFriends)}>
      <TextField
        label={t("friends.search")}
        hint={t(profile?.searchable ? "friends.ownNickname" : "friends.ownNicknameHidden", { name: profile?.nickname })}
        icon={Search}
        value={typed}
        onChangeText={setTyped}
        maxLength={LIMITS.nicknameMax}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        right={Boolean(typed) && <IconButton icon={X} label={t("friends.clear")} onPress={() => setTyped("")} />}
      />
      {query ? <SearchResults query={query} /> : <Contacts />}
    </TabScreen>
  );
}
