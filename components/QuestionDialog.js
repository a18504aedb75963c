import { ScrollView, StyleSheet, View } from "react-native";
import { Dialog, ThemeProvider } from "react-native-paper";
import { darkPaperTheme, lightPaperTheme } from "../theme/paper";
import { useTheme } from "../theme/themes";
import { Button } from "./Button";
import { Heading, Text } from "./Text";
import { Wrap } from "./Wrap";

function Question({ title, text, yes, no = "Cancel", onAnswer }) {
  return (
    <View role="dialog" aria-modal aria-label={title} style={styles.overlay}>
      <Dialog visible onDismiss={() => onAnswer(false)} style={styles.dialog}>
        <ScrollView contentContainerStyle={styles.content}>
          <Heading>{title}</Heading>
          <Text>{text}</Text>
          <Wrap style={styles.actions}>
            <Button look="plain" label={no} onPress={() => onAnswer(false)} />
            <Button look="filled" label={yes} onPress={() => onAnswer(true)} />
          </Wrap>
        </ScrollView>
      </Dialog>
    </View>
  );
}

/** Mounted with no `question` too, so that Paper is loaded before the first. */
export function QuestionDialog({ question, onAnswer }) {
  return (
    <ThemeProvider theme={useTheme().dark ? darkPaperTheme : lightPaperTheme}>
      {question && <Question {...question} onAnswer={onAnswer} />}
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  overlay: { position: "absolute", top: 0, right: 0, bottom: 0, left: 0 },
  // Not maxHeight, which Paper gives to an inner view on iOS.
  dialog: { flexShrink: 1 },
  content: { gap: 16, paddingHorizontal: 24, paddingBottom: 20 },
  actions: { justifyContent: "flex-end" },
});
