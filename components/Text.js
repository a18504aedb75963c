import { Fragment, memo } from "react";
import { Text as NativeText, PixelRatio, StyleSheet } from "react-native";
import { isAppLanguage } from "../helpers/wording/translate";
import { withWholeDates } from "../helpers/wording/unbreakable";
import { LAST_LINE_ROOM, SCRIPT_FONTS, TYPE } from "../theme/metrics";
import { themedStyles } from "../theme/themes";

const styles = StyleSheet.create({
  ...TYPE,
  // The minimum lets a long unbroken word wrap in a browser, as on a phone.
  base: { minWidth: 0, ...LAST_LINE_ROOM },
});

const useInks = themedStyles((colors) =>
  Object.fromEntries(
    Object.entries(colors).map(([role, color]) => [role, { color }]),
  ),
);

export const spokenIn = (language) =>
  language && { lang: language, accessibilityLanguage: language };

/** The glyph forms for text that is not in the app's language. */
export const fontFor = (language) =>
  language &&
  !isAppLanguage(language) && { fontFamily: SCRIPT_FONTS[language] };

/** The props that draw `text`. It has joiners or can be selected, never both. */
function drawing(text, { selectable }) {
  const mayJoin = typeof text === "string" && !selectable;
  const children = mayJoin ? withWholeDates(text) : text;
  return children === text ? { children } : { children, selectable: false };
}

/** `variant` names a size in the type scale and `ink` a colour role. */
export const Text = memo(function Text({
  variant = "body",
  ink = "onSurface",
  language,
  maxScale,
  style,
  children,
  ...props
}) {
  const inks = useInks();
  const isCapped =
    maxScale !== undefined && PixelRatio.getFontScale() > maxScale;
  // Not maxFontSizeMultiplier, which on Android leaves the line height to grow.
  const cap = isCapped && {
    fontSize: TYPE[variant].fontSize * maxScale,
    lineHeight: TYPE[variant].lineHeight * maxScale,
  };
  return (
    <NativeText
      allowFontScaling={!isCapped}
      style={[
        styles.base,
        styles[variant],
        inks[ink],
        style,
        fontFor(language),
        cap,
      ]}
      {...spokenIn(language)}
      {...props}
      {...drawing(children, props)}
    />
  );
});

/** Those `{ text, variant, ink }` lines that have text, as one paragraph. */
export function Words({ lines, style, ...props }) {
  const inks = useInks();
  const shown = lines.filter(({ text }) => text);
  return (
    // No line height here: Android would apply it to every line, whatever its variant.
    <NativeText style={[styles.base, style]} {...props}>
      {shown.map(
        ({ text, variant = "detail", ink = "onSurfaceVariant" }, index) => (
          <Fragment key={index}>
            {index > 0 && "\n"}
            <NativeText
              style={[styles[variant], inks[ink]]}
              {...drawing(text, props)}
            />
          </Fragment>
        ),
      )}
    </NativeText>
  );
}

export function Heading(props) {
  return <Text variant="section" role="heading" aria-level={2} {...props} />;
}

export function Detail(props) {
  return <Text variant="detail" ink="onSurfaceVariant" {...props} />;
}
