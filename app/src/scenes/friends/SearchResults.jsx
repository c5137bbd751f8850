import UserSearch from "lucide-react-native/icons/user-search";
import { useCallback, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { Rows } from "@/components/Rows";
import { EmptyState, Pending } from "@/components/States";
import { api } from "@/services/api";
import { useFriends } from "@/stores/friends";
import { useServerData } from "@/stores/useServerData";
import { FriendRow, IncomingRow, OutgoingRow, StrangerRow } from "./PersonRows";

const PAUSE_MS = 300;

function FoundRow({ person }) {
  const { t } = useTranslation();
  const contacts = useFriends((state) => state.data);
  const isIn = (list) => contacts?.[list].some(({ id }) => id === person.id);
  if (isIn("friends")) return <FriendRow person={person} description={t("friends.isFriend")} />;
  if (isIn("incoming")) return <IncomingRow person={person} />;
  return isIn("outgoing") ? <OutgoingRow person={person} /> : <StrangerRow person={person} />;
}

export function SearchResults({ query }) {
  const { t } = useTranslation();
  const [q, setQ] = useState(null);
  useEffect(() => {
    const timer = setTimeout(setQ, PAUSE_MS, query);
    return () => clearTimeout(timer);
  }, [query]);
  const search = useCallback(() => api.searchUsers({ q }), [q]);
  const { data, error, reload } = useServerData(q ? search : null);

  if (error || !data) return <Pending error={error} onRetry={reload} />;
  if (data.users.length === 0) return <EmptyState icon={UserSearch} title={t("friends.noResults")} message={t("friends.noResultsHint")} />;
  return (
    <Rows title={t("friends.results")}>
      {data.users.map((person) => (
        <FoundRow key={person.id} person={person} />
      ))}
    </Rows>
  );
}
