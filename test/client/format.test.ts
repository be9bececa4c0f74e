import fc from "fast-check";
import { convertStringToHex } from "xrpl";
import { createFormat, duration } from "@/lib/format";
import { readAmount } from "@/lib/input/amount";
import { EMPTY_FORM, withRecipientText, withRequest, withTagText } from "@/lib/payments/sendForm";
import { MAX_DROPS, toXrp } from "@shared/amounts";
import { XRP } from "@shared/assets";
import { RLUSD } from "@shared/networks";
import { DAY } from "@shared/time";
import { EXCHANGE, FRIEND } from "../../dev/logins";

const formatIn = (languageTag, decimalSeparator, digitGroupingSeparator) =>
  createFormat({ languageTag, decimalSeparator, digitGroupingSeparator }, "main", Date.now);
const [english, german, french] = [
  formatIn("en-US", ".", ","),
  formatIn("de-DE", ",", "."),
  formatIn("fr-FR", ",", "\u202F"),
];

test.each([
  ["brief", "1.9999999", "1.999999"],
  ["brief", "0.00000001239", "0.00000001239"],
  ["brief", "1e-81", "1e-81"],
  ["brief", "9999999999999999e80", "9.999e95"],
  ["exact", "1234567890.123456", "1,234,567,890.123456"],
  ["exact", "9999999999999999e80", "9.999999999999999e95"],
  ["exact", "99999999999.999999", "99,999,999,999.999999"],
])("%s writes %s as %s", (style, value, text) => {
  expect(english[style](value)).toBe(text);
});

test("money rounds down in the currency's own style, and never to nothing", () => {
  expect(english.money("1234.999", "USD")).toBe("$1,234.99");
  expect(german.money("1234.5", "EUR")).toBe("1.234,50\u00A0€");
  expect(english.money("151.9", "JPY")).toBe("¥151");
  expect(english.money("0.004", "USD")).toBe("< $0.01");
  expect(english.price("0.00123456", "USD")).toBe("$0.001235");
});

test("what Max fills in reads back as the same amount in every locale", () => {
  fc.assert(
    fc.property(
      fc.bigInt(1n, MAX_DROPS).map(toXrp),
      fc.constantFrom(english, german, french),
      (value, format) => {
        expect(readAmount(format.editable(value), XRP, format.decimalMark).value.value).toBe(value);
      },
    ),
  );
});

test("a wait is rounded up", () => {
  expect([29_001, 121_000, 22 * DAY + 1].map(duration)).toEqual(["30 s", "3 minutes", "23 days"]);
});

test.each([
  ["xrp", "Fake XRP"],
  [convertStringToHex("XRP").padEnd(40, "0"), "Fake XRP"],
  [convertStringToHex(" Xrp ").padEnd(40, "0"), "Fake XRP"],
  [RLUSD.currency, "RLUSD (unlisted)"],
  [convertStringToHex("ХRР").padEnd(40, "0"), "D0A5…0000"],
])("a stranger's token %s is labelled %s", (currency, label) => {
  expect(english.amount({ asset: { currency, issuer: FRIEND.address }, value: "5" })).toBe(
    `5 ${label}`,
  );
});

describe("the Send form", () => {
  const type = (form, text) => withRecipientText(form, text, "main", english);

  test("drops a tag that came with the last recipient, however the new one is typed", () => {
    const first = withRequest(EMPTY_FORM, { address: EXCHANGE.address, tag: 0 }, english);
    expect(first.tag).toBe("0");
    expect(type(first, FRIEND.address).tag).toBe("");
    expect(type(type(first, ""), FRIEND.address).tag).toBe("");
    expect(type(type(first, ""), EXCHANGE.address).tag).toBe("0");
  });

  test("keeps a tag that was typed before any recipient", () => {
    expect(type(withTagText(EMPTY_FORM, "9", "main"), FRIEND.address).tag).toBe("9");
  });

  test("never shows one tag in the recipient and another in the tag field", () => {
    expect(withTagText(type(EMPTY_FORM, `${FRIEND.address}?dt=1`), "2", "main")).toMatchObject({
      recipient: FRIEND.address,
      tag: "2",
    });
  });

  test("writes a scanned amount in the user's own notation", () => {
    expect(
      withRecipientText(EMPTY_FORM, `${FRIEND.address}?amount=1.125`, "main", german).amount,
    ).toBe("1,125");
  });
});
