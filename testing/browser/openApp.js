const fs = require("node:fs");
const os = require("node:os");
const path = require("node:path");
const { chromium } = require("playwright-core");
const { launchOptions } = require("./chromium");
const { serve } = require("./server");
const { installDatabase, readStoredBytes } = require("./storage");

const WEB_EXPORT = path.join(__dirname, "../../build/web");
const PHONE = { viewport: { width: 390, height: 844 }, hasTouch: true };

const openApps = [];

// Runs in the page. Chromium's "Open this app?" would take every later tap.
function refuseDialling() {
  window.navigation.addEventListener("navigate", (event) => {
    if (event.destination.url.startsWith("tel:")) event.preventDefault();
  });
}

/** A Japanese date is drawn with word joiners, which nobody sees. */
function allowingJoiners(text) {
  const source =
    text.source ?? `^${text.replace(/[\\^$.*+?()[\]{}|]/g, "\\$&")}$`;
  if (!/\d月/.test(source)) return text;
  return new RegExp(source.replace(/[年月日]|\\[()]/g, "\u2060?$&\u2060?"));
}

/** The production web export in Chromium. See `testing/owner.js`. */
async function openApp({ now, zone, locale = "en-US", databaseFile, browser }) {
  const server = await serve(WEB_EXPORT);
  const profile = fs.mkdtempSync(path.join(os.tmpdir(), "lost-pet-search-"));
  const faults = [];
  let context;

  const control = (role, name, state) =>
    app.page.getByRole(role, { name, exact: true, ...state });
  const field = (label) =>
    app.page.getByLabel(label, { exact: true }).filter({ visible: true });
  const words = (text) =>
    app.page
      .getByText(allowingJoiners(text), { exact: true })
      .filter({ visible: true });
  const pageTime = () => app.page.evaluate(() => Date.now());

  async function startBrowser(time, timezoneId) {
    context = await chromium.launchPersistentContext(profile, {
      ...launchOptions(),
      ...PHONE,
      timezoneId,
      locale,
      permissions: ["clipboard-read", "clipboard-write"],
      ...browser,
    });
    context.setDefaultTimeout(15_000);
    context.on("weberror", (fault) => faults.push(fault.error().stack));
    context.on("request", (request) => {
      const url = request.url();
      const isLocal = new URL(url).origin === server.origin;
      if (!isLocal && !/^(data|tel|about):/.test(url))
        faults.push(`Sent: ${url}`);
    });
    await context.addInitScript(refuseDialling);
    await context.clock.install({ time });
    [app.page] = context.pages();
  }

  async function load() {
    await app.page.goto(server.origin);
    await app.page.getByRole("button").first().waitFor();
  }

  // The browser's database works on another thread, in real time.
  async function settle() {
    await app.page.waitForTimeout(80);
    await app.page
      .getByRole("button", { name: /Save|保存/ })
      .and(app.page.locator('[aria-busy="true"]'))
      .waitFor({
        state: "hidden",
      });
  }

  const setVisibility = (value) =>
    app.page.evaluate((state) => {
      Object.defineProperty(document, "visibilityState", {
        configurable: true,
        value: state,
      });
      document.dispatchEvent(new Event("visibilitychange"));
    }, value);

  async function relaunch({ end, newZone }) {
    await app.page.waitForTimeout(500);
    const time = await pageTime();
    await end?.();
    await context.close();
    await startBrowser(time, newZone ?? zone);
    await load();
  }

  async function press(locator) {
    app.taps += 1;
    // Not a touch: at this speed, two on one spot would be a double tap.
    await locator.click();
    await settle();
  }

  const app = {
    taps: 0,
    origin: server.origin,
    control,
    load,

    tap: (name, role = "button") => press(control(role, name)),
    tapFirst: (name) => press(control("button", name).first()),
    async doubleTap(name) {
      await control("button", name).dblclick();
      await settle();
    },
    longPress: (text) => words(text).click({ delay: 900 }),
    type: (label, text) => field(label).fill(text),
    pick: (label, local) => field(label).fill(local),

    goOffline: () => context.setOffline(true),
    async wait(ms) {
      await context.clock.runFor(ms);
      await settle();
    },
    leave: () => setVisibility("hidden"),
    async returnAt(time) {
      await context.clock.setSystemTime(Date.parse(time));
      await setVisibility("visible");
    },
    // A crash gives the page no chance to save anything on its way out.
    kill: () =>
      relaunch({
        async end() {
          const session = await context.newCDPSession(app.page);
          const crashed = app.page.waitForEvent("crash");
          session.send("Page.crash").catch(() => {});
          await crashed;
        },
      }),
    restart: (newZone) => relaunch({ newZone }),
    async setLocale(tag) {
      await app.leave();
      await app.page.evaluate((value) => {
        const languages = { configurable: true, value: [value] };
        Object.defineProperty(navigator, "languages", languages);
      }, tag);
      await setVisibility("visible");
    },

    expectText: (text) => words(text).first().waitFor(),
    expectNoText: (text) => words(text).first().waitFor({ state: "detached" }),
    expectControl: (role, name, state) => control(role, name, state).waitFor(),
    async expectValue(label, value) {
      expect(await field(label).inputValue()).toEqual(value);
    },
    expectDay: (label, day) => app.expectValue(label, day),
    namesOf: (role, name) =>
      control(role, name).evaluateAll((nodes) =>
        nodes.map(
          (node) =>
            node.ariaLabel ?? node.innerText.replace(/^[\s\p{Co}]+/u, ""),
        ),
      ),
    clipboard: () => app.page.evaluate(() => navigator.clipboard.readText()),
    async storedBytes() {
      const bytes = await readStoredBytes(app.page, server.origin);
      await load();
      return bytes;
    },

    async close() {
      await context.close();
      server.close();
      fs.rmSync(profile, { recursive: true });
      return faults;
    },
  };

  openApps.push(app);
  await startBrowser(Date.parse(now), zone);
  if (databaseFile) {
    await installDatabase(app.page, server.origin, databaseFile);
  }
  await load();
  return app;
}

/** Resolves to any page errors, and any requests that left the app. */
async function closeApps() {
  const faults = await Promise.all(openApps.splice(0).map((a) => a.close()));
  return faults.flat();
}

module.exports = { closeApps, openApp, PHONE, refuseDialling, WEB_EXPORT };
