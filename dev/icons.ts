import { chromium } from "@playwright/test";
import { markSvg, type MarkOptions } from "@/constants/mark";
import { browserOptions } from "./browser";

// Draws assets/ from the one SVG mark.

const ICONS: Record<string, [size: number, look: Omit<MarkOptions, "id">]> = {
  icon: [1024, { cornerRadius: 0 }],
  "adaptive-icon": [1024, { glyphScale: 0.62 }],
  splash: [384, { cornerRadius: 24 }],
  favicon: [48, { cornerRadius: 24 }],
};

async function draw(): Promise<void> {
  const browser = await chromium.launch(browserOptions());
  for (const [name, [size, look]] of Object.entries(ICONS)) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(`<body style="margin:0">${markSvg({ id: "ground", ...look })}</body>`);
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void draw();
