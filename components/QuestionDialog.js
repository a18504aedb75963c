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
export function QuestionDialog({
  title,
  text,
  yes,
  other,
  cancel = t("common.cancel"),
  Body,
  Extra,
  onAnswer,
}) {
  const styles = useStyles();
  const dismiss = () => onAnswer(null);
  const Actions = other || Extra ? View : Wrap;
  return (
    <View role="dialog" aria-modal aria-label={title} style={styles.overlay}>
      <Modal
        visible
        theme={useTheme()}
        onDismiss={dismiss}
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
          <Button look="plain" label={cancel} onPress={dismiss} />
          {other && (
            <Button
              look="outlined"
              label={other}
              onPress={() => onAnswer(false)}
            />
          )}
          {/* Between two real answers, neither is the one to press by habit. */}
          {yes && (
            <Button
              look={other ? "outlined" : "filled"}
              label={yes}
              onPress={() => onAnswer(true)}
            />
          )}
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
