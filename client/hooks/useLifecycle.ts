import { focusManager } from "@tanstack/react-query";
import { useEffect, useEffectEvent, useId, useState } from "react";
import { AppState } from "react-native";
import { useStore } from "zustand";
import { useApp } from "./useApp";

/** Starts the session, and follows the app in and out of the foreground. True while it is in front. */
export function useLifecycle(): boolean {
  const { ports, session, settings, autoLock, snapshots } = useApp();
  const privacyScreen = useStore(settings.state, (current) => current.privacyScreen);
  const [active, setActive] = useState(true);

  useEffect(() => {
    // The secure store cannot be read while the phone is locked, as in a background launch.
    if (AppState.currentState !== "background") void session.start();
    const subscription = AppState.addEventListener("change", (state) => {
      // Face ID makes the app `inactive`, so only `background` counts as leaving.
      const mustLock =
        state === "background"
          ? autoLock.left(settings.data.autoLockMinutes)
          : state === "active" && autoLock.returned();
      if (mustLock) session.lock();
      if (
        state === "active" &&
        ["starting", "storage-unavailable"].includes(session.phase.getState())
      )
        void session.start();
      focusManager.setFocused(state !== "background");
      setActive(state === "active");
    });
    return () => subscription.remove();
  }, [session, settings, autoLock]);

  useEffect(() => {
    ports.files.clearCopies().catch(() => undefined);
    return ports.onConnectionChange(() => {
      if (focusManager.isFocused()) void snapshots.client.invalidateQueries();
    });
  }, [ports, snapshots]);

  useEffect(() => {
    // Our own cover still hides the app if the system's does not.
    ports.screenGuard.hideInSwitcher(privacyScreen).catch(() => undefined);
  }, [ports, privacyScreen]);

  return active;
}

/** Blocks screenshots and recording while a secret is on screen. */
export function useCaptureBlock(): "pending" | "blocked" | "failed" {
  const { screenGuard } = useApp().ports;
  const reason = `secret${useId()}`;
  const [state, setState] = useState<"pending" | "blocked" | "failed">("pending");
  useEffect(() => {
    screenGuard.blockCapture(reason, true).then(
      () => setState("blocked"),
      () => setState("failed"),
    );
    return () => void screenGuard.blockCapture(reason, false).catch(() => undefined);
  }, [screenGuard, reason]);
  return state;
}

/** For what must not outlast leaving the app, whatever the auto-lock time. */
export function useOnBackground(forget: () => void): void {
  const onLeave = useEffectEvent(forget);
  useEffect(() => {
    const subscription = AppState.addEventListener(
      "change",
      (state) => state === "background" && onLeave(),
    );
    return () => subscription.remove();
  }, []);
}
