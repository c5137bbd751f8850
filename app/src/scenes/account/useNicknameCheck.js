import { Nickname } from "@mood-events/core";
import { useEffect, useState } from "react";
import { api } from "@/services/api";

const PAUSE_MS = 400;

/** Once the typing pauses, gives "free" or an error's code. It gives nothing while it does not know, and submitting then decides. */
export function useNicknameCheck(typed) {
  const [checked, setChecked] = useState({});

  useEffect(() => {
    if (!typed) return undefined;
    let current = true;
    const settle = (verdict) => current && setChecked({ typed, verdict });
    const timer = setTimeout(() => {
      const { data: nickname } = Nickname.safeParse(typed);
      if (!nickname) return settle("bad_nickname");
      return api.checkNickname({ nickname }).then(
        ({ available }) => settle(available ? "free" : "nickname_taken"),
        () => settle(undefined),
      );
    }, PAUSE_MS);
    return () => {
      current = false;
      clearTimeout(timer);
    };
  }, [typed]);

  return checked.typed === typed ? checked.verdict : undefined;
}
