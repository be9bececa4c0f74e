import { BUTTON_GRADIENT, PALETTES, wash } from "@/constants/theme";

const channels = (hex) => hex.match(/\w\w/g).map((pair) => parseInt(pair, 16) / 255);

function luminance(color, ground = color) {
  const [[red, green, blue, alpha = 1], under] = [channels(color), channels(ground)];
  const linear = [red, green, blue]
    .map((value, index) => value * alpha + under[index] * (1 - alpha))
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * linear[0] + 0.7152 * linear[1] + 0.0722 * linear[2];
}

const contrast = (...pair) => (Math.max(...pair) + 0.05) / (Math.min(...pair) + 0.05);

test.each(["light", "dark"])("every tone of text keeps 4.5:1 on every %s ground", (scheme) => {
  const colors = PALETTES[scheme];
  for (const tone of ["text", "muted", "accent", "good", "caution", "danger"]) {
    const plain = [colors.page, colors.card, colors.raised].map((ground) => luminance(ground));
    const washed = [colors.page, colors.card].map((ground) =>
      luminance(wash(tone, scheme), ground),
    );
    for (const ground of [...plain, ...washed])
      expect(contrast(luminance(colors[tone]), ground)).toBeGreaterThanOrEqual(4.5);
  }
  for (const ground of [...BUTTON_GRADIENT, colors.brand]) {
    expect(contrast(luminance(colors.onBrand), luminance(ground))).toBeGreaterThanOrEqual(4.5);
  }
});
