import type { ReactElement, ReactNode } from "react";
import { Notice } from "@/components";
import { useCaptureBlock } from "@/hooks/useLifecycle";

/** Shows a secret only once screen capture is blocked, or says that it could not be. */
export function SecretArea({ children }: { children: ReactNode }): ReactElement | null {
  const capture = useCaptureBlock();
  if (capture === "pending") return null;
  return (
    <>
      {capture === "failed" && (
        <Notice
          tone="danger"
          text="This device could not block screenshots. Make sure that nothing is recording."
        />
      )}
      {children}
    </>
  );
}
