import { test as base, expect } from "@playwright/test";
import { Driver, serveExport } from "../../../dev/driver";
import { ALICE } from "../../../dev/logins";
import { serve } from "../../../dev/world/serve";
import { addMarket } from "../../../dev/world/tokens";
import { World } from "../../../dev/world/world";
import { deviceWith } from "../../support/wallets";

export { expect };

/** Each test has its own ledger, bridge and backend, and fails on a console error or a stray request. */
export const test = base.extend({
  site: [
    async ({}, provide) => {
      const site = await serveExport();
      await provide(site.url);
      await site.stop();
    },
    { scope: "worker" },
  ],

  world: async ({}, provide) => {
    const world = new World();
    addMarket(world);
    await provide(world);
  },

  servers: async ({ world }, provide) => {
    const servers = await serve(world, { closeEvery: 400 });
    await provide(servers);
    await servers.stop();
  },

  /** Chromium itself logs each failed request; only tests that break the network may cause that. */
  breaksNetwork: [false, { option: true }],
  withPanel: [true, { option: true }],

  requests: async ({ page }, provide) => {
    const requests = [];
    page.on("request", (request) =>
      requests.push({ url: request.url(), body: request.postData() ?? "" }),
    );
    await provide(requests);
  },

  app: async ({ page, site, servers, requests, breaksNetwork, withPanel }, provide) => {
    const { node, backend } = servers;
    const isOurs = (url) => [site, node.url, backend.url].includes(new URL(url).origin);
    const errors = [];
    page.on("pageerror", (error) => errors.push(error.stack));
    page.on("console", (message) => {
      const expected = breaksNetwork && message.text().startsWith("Failed to load resource");
      if (message.type() === "error" && !expected)
        errors.push(`${message.text()} ${message.location().url}`);
    });

    await provide(
      new Driver(
        page,
        `${site}/?node=${node.port}&backend=${backend.port}&panel=${withPanel ? "on" : "off"}`,
      ),
    );
    expect(errors).toEqual([]);
    expect(requests.filter(({ url }) => !isOurs(url))).toEqual([]);
  },

  /** Opens Home with the given wallets on the device. The first holds `xrp`. */
  home: async ({ app, world }, provide) => {
    await provide(async ({ xrp = 0, wallets = [ALICE], ...records } = {}) => {
      if (xrp) world.fund(wallets[0].address, xrp);
      await app.install(await deviceWith(wallets, records));
      await app.restart();
    });
  },
});
