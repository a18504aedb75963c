import { useTheme } from "@react-navigation/native";
import { ScrollView, View } from "react-native";
import { Modal, Surface, ThemeProvider } from "react-native-paper";
import { t } from "../helpers/wording/translate";
import { themedStyles } from "../theme/themes";
import { Button } from "./Button";
import { Heading, Text } from "./Text";
import { Wrap } from "./Wrap";

/** Metro runs a module when one of its names is first read. */
export const loadDialog = () => [Modal, Surface, ThemeProvider];

// Paper's Modal and not its Dialog, which names the backdrop only in English.
export function QuestionDialog({ scope, options = {}, onAnswer }) {
  const styles = useStyles();
  const { Body, Extra, ...values } = options;
  // Only the title is required; `_` is what Polyglot gives for a missing key.
  const [text, yes, other, cancel] = ["text", "yes", "other", "cancel"].map(
    (name) => t(`${scope}.${name}`, { ...values, _: "" }) || null,
  );
  const title = t(`${scope}.title`);
  const button = (look, label, answer) =>
    label && <Button {...{ look, label }} onPress={() => onAnswer(answer)} />;
  const Actions = other || Extra ? View : Wrap;
  return (
    <View role="dialog" aria-modal aria-label={title} style={styles.overlay}>
      <Modal
        visible
        theme={useTheme()}
        onDismiss={() => onAnswer(null)}
        overlayAccessibilityLabel={t("common.close")}
        contentContainerStyle={styles.dialog}
      >
        <ScrollView contentContainerStyle={styles.content}>
          <Heading variant="question">{title}</Heading>
          {text && <Text>{text}</Text>}
          {Body && <Body onAnswer={onAnswer} />}
        </ScrollView>
        <Actions style={styles.actions}>
          {Extra && <Extra />}
          {button("plain", cancel ?? t("common.cancel"), null)}
          {button("outlined", other, false)}
          {/* Between two real answers, neither is the one to press by habit. */}
          {button(other ? "outlined" : "filled", yes, true)}
        </Actions>
      </Modal>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  overlay: { position: "absolute", top: 0, right: 0, bottom: 0, left: 0 },
  dialog: {
    // Not maxHeight, which Paper gives to an inner view on iOS.
    flexShrink: 1,
    margin: 16,
    borderRadius: 28,
    backgroundColor: colors.dialog,
  },
  content: { gap: 12, padding: 20, paddingBottom: 0 },
  actions: { justifyContent: "flex-end", gap: 4, padding: 12 },
}));
