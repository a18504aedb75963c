const tasks = require("../../content/tasks.json");
const { withLargeText } = require("./largeText");
const { openSample } = require("./tour");

const HOUR_MS = 3_600_000;
// A Monday. Some of the times below fall in office hours, and some do not.
const START = Date.parse("2027-01-18T09:00:00+09:00");
const HOURS = [0.5, 2, 4, 8, 18, 30, 5 * 24 + 15, 16 * 24 + 12, 33 * 24 + 17];
// `bars` is what the system's status and home bars take.
const SCREENS = [
  { width: 390, height: 844, bars: 47 + 34, scale: 1 },
  { width: 360, height: 640, bars: 24, scale: 1.5 },
];
const ONE_OFF_IDS = tasks.filter((task) => !task.repeats).map(({ id }) => id);

/** The bottom of the highest match, call, open task's title or all-done line. */
function firstThingToDo() {
  const all = (selector) => [...document.querySelectorAll(selector)];
  const isOpen = (box) =>
    box.ariaChecked === "false" ||
    /Still to do|話せていない窓口が/.test(box.innerText);
  const things = [
    ...all("button").filter((b) => /^Call |に電話する$/.test(b.ariaLabel)),
    ...all("[role=checkbox]")
      .filter(isOpen)
      .map((box) => box.lastChild.firstChild),
    ...all("[dir]").filter((text) =>
      /^All done|^The tasks are ticked|^\S+済みました|電話が、あと/.test(
        text.innerText,
      ),
    ),
  ];
  const bottoms = things.map((node) => node.getBoundingClientRect().bottom);
  const tabs = document.querySelector("[role=tablist]").getBoundingClientRect();
  return { bottom: Math.min(...bottoms), fold: tabs.top };
}

async function findEmptyFirstScreens(search) {
  const now = new Date(START).toJSON();
  const app = await openSample({ now, hoursMissing: 0, ...search });
  const empty = [];
  for (const hours of HOURS) {
    await app.returnAt(new Date(START + hours * HOUR_MS).toJSON());
    for (const { bars, scale, ...viewport } of SCREENS) {
      await app.page.setViewportSize(viewport);
      await app.wait(100);
      const measure = async () => {
        const { bottom, fold } = await app.page.evaluate(firstThingToDo);
        if (bottom > fold - bars) empty.push({ hours, ...viewport, bottom });
      };
      await withLargeText(app.page, measure, scale);
    }
  }
  return empty;
}

describe.each(["dog", "cat", null])("for %s, the first screen", (species) => {
  test.each([
    ["nothing ticked", { callCount: 0 }],
    ["one-off tasks ticked", { callCount: 0, tickedIds: ONE_OFF_IDS }],
    ["those ticked and calls logged", { callCount: 4, tickedIds: ONE_OFF_IDS }],
  ])("has something to do with %s", async (_, search) => {
    expect(await findEmptyFirstScreens({ species, ...search })).toEqual([]);
  });
});

test.each([
  ["a long name", { name: "Wolfgang ".repeat(22), callCount: 4 }],
  [
    "a long sighting",
    {
      seenPlace: "Behind the shrine ".repeat(5),
      name: "Wolfgang ".repeat(22),
      callCount: 4,
      tickedIds: ["police"],
    },
  ],
  [
    "a Japanese sighting",
    {
      language: "ja",
      seenPlace: "神社の裏手".repeat(20),
      name: "長い名前".repeat(9),
      callCount: 1,
    },
  ],
  ["a possible match", { hasMatch: true, callCount: 1 }],
  ["Japanese", { language: "ja", name: "長い名前".repeat(9), callCount: 4 }],
])("the first screen has something to do with %s", async (_, search) => {
  expect(await findEmptyFirstScreens(search)).toEqual([]);
});
