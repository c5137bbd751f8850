import { create } from "zustand";

/** How much news each tab has, by the tab's name. Above 0, the tab bar shows a dot. */
export const useBadges = create(() => ({ Plans: 0, Friends: 0 }));
