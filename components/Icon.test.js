import shipped from "../assets/MaterialIcons.json";
import { namedGlyphs } from "../scripts/subsetIcons";

test("the shipped font has every icon; if not, run `npm run icons:font`", () => {
  expect(Object.keys(namedGlyphs())).toContain("hourglass-top");
  expect(shipped).toMatchObject(namedGlyphs());
});
