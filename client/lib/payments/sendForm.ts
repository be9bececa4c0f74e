import { XRP, type Asset } from "@shared/assets";
import type { NetworkName } from "@shared/networks";
import type { Format } from "../format";
import { readRecipient, type PaymentRequest } from "../input/recipient";

export interface SendForm {
  recipient: string;
  tag: string;
  /** The address that the tag was given for. A tag never follows the user to another recipient. */
  tagFor?: string;
  amount: string;
  asset: Asset;
}

export const EMPTY_FORM: SendForm = { recipient: "", tag: "", amount: "", asset: XRP };

/** Spreads a request over the fields, so that what will be sent is what they show. */
export function withRequest(
  form: SendForm,
  { address, tag, asset, amount }: PaymentRequest,
  format: Format,
): SendForm {
  const keptTag = (form.tagFor ?? address) === address ? form.tag : "";
  return {
    recipient: address,
    tag: tag === undefined ? keptTag : String(tag),
    tagFor: address,
    asset: asset ?? form.asset,
    amount: amount ? format.editable(amount) : asset ? "" : form.amount,
  };
}

export function withRecipientText(
  form: SendForm,
  recipient: string,
  network: NetworkName,
  format: Format,
): SendForm {
  const request = readRecipient(recipient, network);
  if (!request.ok) return { ...form, recipient };
  return { ...withRequest(form, request.value, format), recipient };
}

export function withTagText(form: SendForm, tag: string, network: NetworkName): SendForm {
  const request = readRecipient(form.recipient, network);
  // The recipient's text may hold a tag of its own, which this one now replaces.
  return request.ok
    ? { ...form, tag, recipient: request.value.address, tagFor: request.value.address }
    : { ...form, tag, tagFor: undefined };
}
