import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, fireEvent, render, renderHook, screen, waitFor } from "@testing-library/react-native";
import { Linking } from "react-native";
import { App } from "@/App";
import { i18n } from "@/i18n";
import { useNicknameCheck } from "@/scenes/account/useNicknameCheck";
import { ApiError, configureApi } from "@/services/api";
import { endSession, refreshProfile, startSession, updateProfile, useSession } from "@/stores/session";

const profile = {
  id: "00000000-0000-4000-8000-000000000001",
  nickname: null,
  default_city_id: null,
  language: "en",
  searchable: true,
  share_saves: false,
  share_tastes: false,
  created_at: "2027-05-14T17:00:00+02:00",
};

/** Answers the calls that are named, and gives the list of all that were made. */
function answer(handlers) {
  const calls = [];
  configureApi({
    async transport({ call, input }) {
      calls.push(call.name);
      if (!handlers[call.name]) throw new ApiError(0, "unreachable");
      return handlers[call.name](input);
    },
  });
  return calls;
}

function held() {
  let release;
  return Object.assign(new Promise((resolve) => (release = resolve)), { release });
}

async function press(name) {
  const button = await screen.findByRole("button", { name }, { timeout: 20_000 });
  await act(async () => fireEvent.press(button));
}

beforeEach(async () => {
  await endSession();
  await AsyncStorage.clear();
  await i18n.changeLanguage("en");
});

test("on a phone, a moodevents link opens its screen and is spent only by a tap", async () => {
  jest.spyOn(Linking, "getInitialURL").mockResolvedValueOnce("moodevents://link?token=segreto");
  const redeemLink = jest.fn(() => ({ token: "session", profile, password_offer: null }));
  const calls = answer({ readLink: () => ({ email: "giro@example.org", language: "it" }), redeemLink });
  render(<App />);
  await screen.findByText("Stai per accedere come", {}, { timeout: 20_000 });
  expect(calls).toEqual(["readLink"]);
  await press("Accedi");
  await screen.findByLabelText("Nickname");
  expect(redeemLink.mock.calls).toEqual([[{ token: "segreto" }]]);
}, 60_000);

test("a form speaks the language picked on Welcome, and keeps its input when it is refused", async () => {
  answer({ signIn: () => Promise.reject(new ApiError(401, "wrong_credentials")) });
  render(<App />);
  await press("Italiano");
  await press("Accedi");
  fireEvent.changeText(await screen.findByLabelText("E-mail"), "giro@example.org");
  fireEvent.changeText(screen.getByLabelText("Password"), "non è questa");
  fireEvent(screen.getByLabelText("Password"), "submitEditing");
  await screen.findByText("L'e-mail o la password non è corretta");
  expect(screen.getByLabelText("Password")).toHaveDisplayValue("non è questa");
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
}, 60_000);

test("a late answer about an earlier nickname is not shown for the present one", async () => {
  const late = held();
  const calls = answer({ checkNickname: ({ nickname }) => (nickname === "presa" ? late : { available: true }) });
  const { result, rerender } = renderHook(useNicknameCheck, { initialProps: "presa" });
  await waitFor(() => expect(calls).toHaveLength(1), { timeout: 5000 });
  rerender("libera");
  await waitFor(() => expect(result.current).toBe("free"), { timeout: 5000 });
  await act(async () => late.release({ available: false }));
  expect(result.current).toBe("free");
});

describe("the session", () => {
  beforeEach(() => startSession({ token: "first", profile }));

  test("shows a change, however slow a Profile that was asked for before it", async () => {
    const slow = held();
    answer({ getMe: () => slow, updateMe: (changes) => ({ ...profile, ...changes }) });
    const both = Promise.all([refreshProfile(), updateProfile({ share_saves: true })]);
    setTimeout(() => slow.release(profile));
    await both;
    expect(useSession.getState().profile.share_saves).toBe(true);
  });

  test("does not send a waiting change in the next user's name", async () => {
    const slow = held();
    const calls = answer({ getMe: () => slow });
    const both = Promise.all([refreshProfile(), updateProfile({ share_saves: true })]);
    const next = { ...profile, id: "00000000-0000-4000-8000-000000000002" };
    await startSession({ token: "second", profile: next });
    slow.release(profile);
    await both;
    expect(calls).not.toContain("updateMe");
    expect(useSession.getState().profile).toEqual(next);
  });

  test("leaves alone a newer one that another browser tab has stored", async () => {
    const newer = JSON.stringify({ token: "newer", profile });
    await AsyncStorage.setItem("session", newer);
    await endSession({ expired: true });
    expect(await AsyncStorage.getItem("session")).toBe(newer);
  });
});
