import { createContext, use, useCallback, useEffect, useState } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { QuestionDialog } from "./QuestionDialog";
import { hideToast } from "./Toasts";

const ConfirmContext = createContext(null);

/**
 * Gives `confirm(scope, { Body, Extra, ...values })`, which asks the question
 * whose wording is under `scope`. It resolves to true for its `yes`, false for its
 * `other` answer, null if it is dismissed, or whatever `Body` passes to its
 * `onAnswer`. `Extra` joins the buttons.
 */
export const useConfirm = () => use(ConfirmContext);

export function ConfirmProvider({ drawingKey, children }) {
  const [asked, setAsked] = useState(null);

  const confirm = useCallback((scope, options) => {
    Keyboard.dismiss();
    // A toast would lie over the dialog's buttons on a small screen.
    hideToast();
    return new Promise((resolve) => setAsked({ scope, options, resolve }));
  }, []);

  // The screen that asked is drawn afresh with each key.
  useEffect(() => () => setAsked(null), [drawingKey]);

  function answer(result) {
    setAsked(null);
    asked.resolve(result);
  }

  return (
    <ConfirmContext value={confirm}>
      {/* Paper keeps only VoiceOver out of the page behind its dialog. */}
      <View
        aria-hidden={asked !== null}
        inert={asked !== null}
        collapsable={false}
        style={styles.page}
      >
        {children}
      </View>
      {asked && <QuestionDialog {...asked} onAnswer={answer} />}
    </ConfirmContext>
  );
}

const styles = StyleSheet.create({ page: { flex: 1 } });
