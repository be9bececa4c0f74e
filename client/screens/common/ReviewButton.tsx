import type { ComponentProps, ReactElement } from "react";
import { Button, Footnote, Notice } from "@/components";
import type { ReviewStarter } from "@/hooks/useReview";
import type { Plan } from "@/lib/payments/plan";

interface Props extends Partial<Pick<ComponentProps<typeof Button>, "label" | "kind">> {
  review: ReviewStarter;
  /** Absent while there is nothing to review. */
  plan: Plan | false | undefined;
  /** Says what is missing while there is no plan. */
  hint?: string;
  onSent?: () => void;
}

/** The way into the shared review, with the reason whenever it is closed. */
export function ReviewButton({
  review,
  plan,
  hint,
  onSent,
  label = "Review",
  kind,
}: Props): ReactElement {
  return (
    <>
      <Notice tone="danger" text={review.refusal?.text} />
      <Footnote>{review.bar ?? (plan ? undefined : hint)}</Footnote>
      <Button
        label={label}
        kind={kind}
        busy={review.busy}
        disabled={!plan || review.bar !== undefined}
        onPress={() => plan && review.start(plan, onSent)}
      />
    </>
  );
}
