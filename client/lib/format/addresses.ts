/** For rows only. Anywhere the user decides something, the whole address is shown. */
export function shorten(text: string): string {
  return text.length > 14 ? `${text.slice(0, 6)}…${text.slice(-5)}` : text;
}

export function inGroups(address: string): string {
  return address.replace(/.{4}(?=.)/g, "$& ");
}
