/** The token of the mailed link that opened a screen. On a phone it comes as `moodevents://link?token=…`. */
export const useMailedToken = (route) => route.params?.token;

/** Only the web version has a phone app to hand a link over to. */
export const openInApp = null;
