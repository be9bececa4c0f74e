import { useEffect, type ReactElement } from "react";
import { useStore } from "zustand";
import { Column, Footnote, Icon } from "@/components";
import type { Camera } from "@/ports";
import { controls } from "./controls";

function Viewfinder({ onCode }: { onCode: (text: string) => void }): ReactElement {
  const code = useStore(controls, (state) => state.code);
  useEffect(() => {
    if (!code) return;
    controls.setState({ code: undefined });
    onCode(code);
  }, [code, onCode]);
  return (
    <Column fill center>
      <Icon name="camera" tone="muted" size={40} />
      <Footnote>Stand-in camera: feed it from the dev panel.</Footnote>
    </Column>
  );
}

const hasAccess = async (): Promise<boolean> => !controls.getState().switches.cameraDenied;

export const camera: Camera = {
  hasAccess,
  requestAccess: hasAccess,
  openSettings: async () =>
    controls.setState(({ switches }) => ({ switches: { ...switches, cameraDenied: false } })),
  Viewfinder,
};
