import { screen } from "@testing-library/react-native";
import { Platform, StyleSheet } from "react-native";
import { install, openTool, startUnlocked, tapAll } from "../owner";

const isIos = Platform.OS === "ios";
const fontOf = (node) => StyleSheet.flatten(node.props.style).fontFamily;

test("on a Japanese iPhone no control has a role or state that is spoken in English", async () => {
  const app = await install({ locale: "ja-JP" });
  const inEnglish = () =>
    screen.root.findAll(
      ({ type, props: { role, accessibilityState: state } }) =>
        type === "View" &&
        (/^(checkbox|radio)$/.test(role) ||
          state?.checked !== undefined ||
          state?.expanded),
    );
  await app.tap("はじめる");
  await app.tap("猫", "radio");
  await app.expectControl("radio", "猫", { checked: true });
  expect(inEnglish().length > 0).toBe(!isIos);
  await app.tap("保存");
  await app.tap(/^いなくなった場所から50メートル/, "checkbox");
  expect(inEnglish().length > 0).toBe(!isIos);
  expect(
    screen.getByLabelText(/^いなくなった場所から50メートル/).props
      .accessibilityValue.text,
  ).toBe(isIos ? "チェック済み" : undefined);
});

test("a Japanese script has its voice and its font, and an input only the voice", async () => {
  const app = await startUnlocked();
  await openTool(app, "Phone script");
  await app.tap("日本語", "radio");
  expect(screen.getByHintText("Long press to copy")).toHaveProp(
    "accessibilityLanguage",
    "ja",
  );
  expect(fontOf(screen.getByText(/^うちのペット/))).toBe(
    isIos ? "Hiragino Sans" : undefined,
  );
  await tapAll(app, "Back", "Post template");
  const input = screen.getByLabelText("Headline");
  expect([input.props.accessibilityLanguage, fontOf(input)]).toEqual([
    "ja",
    undefined,
  ]);
});
