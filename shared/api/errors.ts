import * as z from "zod/mini";

/** Every refusal from the backend. `message` is written for the user. */
export const apiErrorBody = z.object({
  error: z.enum([
    "bad-request",
    "not-found",
    "refused",
    "too-large",
    "rate-limited",
    "unavailable",
  ]),
  message: z.string().check(z.maxLength(300)),
});
export type ApiErrorCode = z.infer<typeof apiErrorBody>["error"];

export class ApiError extends Error {
  constructor(
    readonly code: ApiErrorCode,
    message: string,
  ) {
    super(message);
    this.name = "ApiError";
  }
}
