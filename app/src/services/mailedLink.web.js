import { create } from "zustand";

const useToken = create(() => ({ token: undefined }));

// The token comes in the fragment, and is taken out of it before the navigator starts, so that the browser's history does not keep it.
function takeToken() {
  const { pathname, hash } = window.location;
  if (pathname !== "/link" || !hash) return;
  useToken.setState({ token: hash.slice(1) });
  window.history.replaceState(window.history.state, "", pathname);
}

takeToken();
window.addEventListener("popstate", takeToken);

export const useMailedToken = () => useToken((state) => state.token);

export const openInApp = (token) => window.location.assign(`moodevents://link?token=${encodeURIComponent(token)}`);
