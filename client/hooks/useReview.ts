import { useState } from "react";
import type { Plan } from "@/lib/payments/plan";
import { describeProblem, type PaymentProblem } from "@/lib/payments/problems";
import { useTask } from "./ui/useTask";
import { useUi } from "./ui/useUi";
import { useSigningBar } from "./useAccount";
import { useActiveWallet, useApp } from "./useApp";
import { useAsk } from "./useErrand";

export interface ReviewStarter {
  start(plan: Plan, onSent?: () => void): void;
  busy: boolean;
  /** Why this wallet cannot sign anything just now. */
  bar: string | undefined;
  /** Why the last plan was refused. */
  refusal: { kind: PaymentProblem["kind"]; text: string } | undefined;
}

/** Checks a plan and opens the shared review. A refusal lasts until `form` changes. */
export function useReview(form?: unknown): ReviewStarter {
  const { payments, snapshots } = useApp();
  const { address } = useActiveWallet();
  const { format, haptic } = useUi();

  const ask = useAsk();
  const [refused, setRefused] = useState<{ form: unknown; problem: PaymentProblem }>();

  const { run, busy } = useTask(async (plan: Plan, onSent?: () => void) => {
    setRefused(undefined);
    const prepared = await payments.prepare(address, plan);
    if (prepared.ok) return void ask("Review", { ...prepared.value, onSent });
    haptic("error");
    setRefused({ form, problem: prepared.problem });
    // The screen may have been showing an older balance or fee than the checks found.
    void snapshots.client.invalidateQueries();
  }, "This could not be checked, so nothing was signed.");

  const problem = refused?.form === form ? refused?.problem : undefined;
  return {
    start: run,
    busy,
    bar: useSigningBar(),
    refusal: problem && { kind: problem.kind, text: describeProblem(problem, format) },
  };
}
