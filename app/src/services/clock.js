// The server decides what time it is. The phone keeps only how far its own clock is off, so that it also knows offline.
import { MINUTE_MS } from "@mood-events/core";
import { AppState } from "react-native";
import { z } from "zod";
import { create } from "zustand";
import { readStored, writeStored } from "./storage";

const KEY = "clock";
// Smaller differences are the network's delay.
const TOLERANCE_MS = 10_000;

let offset = 0;

export const serverNow = () => Date.now() + offset;

const thisMinute = () => Math.floor(serverNow() / MINUTE_MS) * MINUTE_MS;

/** `known` is false until the server has told its time once on this device. */
export const useClock = create(() => ({ now: thisMinute(), known: false }));

/** The server's time in milliseconds, which moves on once a minute. */
export const useNow = () => useClock((clock) => clock.now);

function tick() {
  if (thisMinute() !== useClock.getState().now) useClock.setState({ now: thisMinute() });
}

function setOffset(value) {
  offset = value;
  useClock.setState({ now: thisMinute(), known: true });
}

export function followServerClock(instant) {
  const measured = Date.parse(instant) - Date.now();
  if (Number.isNaN(measured) || (useClock.getState().known && Math.abs(measured - offset) < TOLERANCE_MS)) return;
  setOffset(measured);
  writeStored(KEY, offset);
}

export async function restoreClock() {
  const stored = await readStored(KEY, z.number());
  if (stored !== null) setOffset(stored);
}

/** Keeps `useNow` moving, at once after a time in the background. Returns the function that stops it. */
export function runClock() {
  const timer = setInterval(tick, 1000);
  const subscription = AppState.addEventListener("change", tick);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}
