// The toast and the question on screen. `components/Notices` draws them.
import { create } from "zustand";

export const useNotices = create(() => ({ toast: null, question: null }));

/** `tone` is "plain" or "error", and `action` is `{label, onPress}`. */
export const toast = (message, { tone = "plain", action } = {}) => useNotices.setState({ toast: { message, tone, action } });

export const dismissToast = () => useNotices.setState({ toast: null });

/** Asks `{title, message, confirmLabel, cancelLabel, destructive}`, and resolves to whether the user agreed. */
export function confirm(question) {
  useNotices.getState().question?.answer(false);
  return new Promise((resolve) => {
    const answer = (agreed) => {
      useNotices.setState({ question: null });
      resolve(agreed);
    };
    useNotices.setState({ question: { ...question, answer } });
  });
}
