import { withWholeDates } from "./unbreakable";

// Here ~ is a word joiner.
test.each([
  ["期限は1月12日(火)です", "期限は1~月~12~日~(~火~)です"],
  ["2027年12月1日(水) 08:06", "2027~年12~月~1~日~(~水~) 08:06"],
  ["1月12日(火)、1月13日", "1~月~12~日~(~火~)、1~月~13~日"],
  ["2年前の月曜日", "2年前の月曜日"],
  ["Tue 12 Jan", "Tue 12 Jan"],
])("%s is drawn as %s", (text, drawn) => {
  expect(withWholeDates(text).replaceAll("\u2060", "~")).toBe(drawn);
});
