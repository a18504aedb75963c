import { createContext, use, useCallback, useState } from "react";
import { Keyboard, ScrollView, StyleSheet, View } from "react-native";
import { Dialog } from "react-native-paper";
import { Button } from "./Button";
import { Heading, Text } from "./Text";
import { Wrap } from "./Wrap";

const ConfirmContext = createContext(null);

/** Gives `confirm({ title, text, yes, no })`, which resolves to the answer. */
export const useConfirm = () => use(ConfirmContext);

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

export function ConfirmProvider({ children }) {
  const [open, setOpen] = useState(null);

  const confirm = useCallback((question) => {
    Keyboard.dismiss();
    return new Promise((resolve) => setOpen({ question, resolve }));
  }, []);

  function answer(isYes) {
    setOpen(null);
    open.resolve(isYes);
  }

  return (
    <ConfirmContext value={confirm}>
      {/* Paper keeps only VoiceOver out of the page behind its dialog. */}
      <View
        aria-hidden={Boolean(open)}
        inert={Boolean(open)}
        collapsable={false}
        style={styles.page}
      >
        {children}
      </View>
      {open && <Question {...open.question} onAnswer={answer} />}
    </ConfirmContext>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  overlay: { position: "absolute", top: 0, right: 0, bottom: 0, left: 0 },
  // Not maxHeight, which Paper gives to an inner view on iOS.
  dialog: { flexShrink: 1 },
  content: { gap: 16, paddingHorizontal: 24, paddingBottom: 20 },
  actions: { justifyContent: "flex-end" },
});
