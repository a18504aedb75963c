import { useTheme } from "@react-navigation/native";
import { useEffect, useRef, useState } from "react";
import { ScrollView, View } from "react-native";
import { Modal, Surface, ThemeProvider } from "react-native-paper";
import { refusal } from "../helpers/forms/checks";
import { t } from "../helpers/wording/translate";
import { themedStyles } from "../theme/themes";
import { Answers } from "./Answers";
import { Button } from "./Button";
import { OptionalDateField } from "./OptionalDateField";
import { Heading, Text } from "./Text";
import { Wrap } from "./Wrap";

// The buttons do not scroll, so they stop growing before they crowd out the question.
const BUTTON_SCALE = 1.5;

/** Loads Paper early: Metro runs a module when one of its names is first read. */
export const loadDialog = () => [Modal, Surface, ThemeProvider];

function Question({ title, question, onAnswer, onTitleShown, children }) {
  const styles = useStyles();
  const { scope, values, answers, role, Extra } = question;
  // Only the title is required; `_` is what Polyglot gives for a missing key.
  const [text, yes, other, cancel] = ["text", "yes", "other", "cancel"].map(
    (name) => t(`${scope}.${name}`, { ...values, _: "" }).trim() || null,
  );
  const heading = useRef(null);
  useEffect(() => {
    // A phone has the title's view only once a frame has drawn it.
    requestAnimationFrame(
      () => heading.current && onTitleShown(heading.current),
    );
  }, [onTitleShown]);

  const button = (look, label, answer) =>
    label && (
      <Button
        {...{ look, label }}
        maxScale={BUTTON_SCALE}
        onPress={() => onAnswer(answer)}
      />
    );
  const Actions = other || Extra ? View : Wrap;
  return (
    <>
      <ScrollView contentContainerStyle={styles.content}>
        {/* Android gives focus only to a view that says that it is accessible. */}
        <Heading ref={heading} accessible variant="question">
          {title}
        </Heading>
        {text && <Text>{text}</Text>}
        {children}
        {answers && <Answers {...{ title, answers, role, onAnswer }} />}
      </ScrollView>
      <Actions style={styles.actions}>
        {Extra && <Extra maxScale={BUTTON_SCALE} />}
        {button("plain", cancel ?? t("common.cancel"), null)}
        {button("outlined", other, false)}
        {/* Between two real answers, neither is the one to press by habit. */}
        {button(other ? "outlined" : "filled", yes, true)}
      </Actions>
    </>
  );
}

/**
 * A question with a `day` field: `{ label, startAt, check, hintFor }`. Its `yes`
 * answers with the day, and its list of answers shows only while that is empty.
 */
function DayQuestion({ question, onAnswer, ...props }) {
  const [day, setDay] = useState(null);
  const [error, setError] = useState(null);
  const { check, ...field } = question.day;

  function answer(given) {
    if (given !== true) return onAnswer(given);
    const checked =
      day === null ? refusal(`${question.scope}.empty`) : check(day);
    return checked.error ? setError(checked.error) : onAnswer(checked.value);
  }
  function change(picked) {
    setDay(picked);
    setError(null);
  }
  return (
    <Question
      question={{ ...question, answers: day ? null : question.answers }}
      onAnswer={answer}
      {...props}
    >
      <OptionalDateField
        icon="event"
        value={day}
        error={error}
        onChange={change}
        {...field}
      />
    </Question>
  );
}

// Paper's Modal and not its Dialog, which names the backdrop only in English.
export function QuestionDialog({ turn, ...asked }) {
  const styles = useStyles();
  const Asked = asked.question.day ? DayQuestion : Question;
  const title = t(`${asked.question.scope}.title`);
  return (
    <View role="dialog" aria-modal aria-label={title} style={styles.overlay}>
      <Modal
        visible
        theme={useTheme()}
        // The second half of a double tap lands outside the dialog.
        dismissable={false}
        dismissableBackButton
        onDismiss={() => asked.onAnswer(null)}
        overlayAccessibilityLabel={t("common.outsideDialog")}
        contentContainerStyle={styles.dialog}
      >
        {/* New controls for each question, so that a double tap answers one. */}
        <Asked key={turn} title={title} {...asked} />
      </Modal>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  overlay: { position: "absolute", top: 0, right: 0, bottom: 0, left: 0 },
  dialog: {
    // On iOS Paper draws two views: the outer takes flexShrink, the inner maxHeight.
    flexShrink: 1,
    maxHeight: "100%",
    margin: 16,
    borderRadius: 28,
    backgroundColor: colors.dialog,
  },
  content: { gap: 12, padding: 20, paddingBottom: 0 },
  actions: { justifyContent: "flex-end", gap: 4, padding: 12 },
}));
