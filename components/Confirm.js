import { createContext, use, useCallback, useEffect, useState } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { askInTurn, only } from "../helpers/app/askInTurn";
import { QuestionDialog } from "./QuestionDialog";
import { hideToast } from "./Toasts";

const AskContext = createContext(null);

/** Gives `ask(questions)`, which runs `askInTurn` in one dialog. */
export const useAsk = () => use(AskContext);

/**
 * Gives `confirm(scope, values)` for one question. It resolves to true for the
 * wording's `yes`, false for its `other`, and null if it is cancelled. `Extra`
 * joins the buttons.
 */
export function useConfirm() {
  const ask = useAsk();
  return (scope, { Extra, ...values } = {}) =>
    ask(only({ scope, values, Extra }));
}

/** `onTitleShown` gets the view of each question's title. */
export function ConfirmProvider({ drawingKey, onTitleShown, children }) {
  const [asked, setAsked] = useState(null);

  const ask = useCallback((questions) => {
    function show(question) {
      Keyboard.dismiss();
      // A toast would lie over the dialog's buttons on a small screen.
      hideToast();
      return new Promise((onAnswer) =>
        setAsked((last) => ({
          question,
          onAnswer,
          turn: (last?.turn ?? 0) + 1,
        })),
      );
    }
    return askInTurn(questions, show).finally(() => setAsked(null));
  }, []);

  // A change of language or text size remounts the screen that asked.
  useEffect(() => () => setAsked(null), [drawingKey]);

  return (
    <AskContext value={ask}>
      {/* Paper keeps only VoiceOver out of the page behind its dialog. */}
      <View
        aria-hidden={asked !== null}
        inert={asked !== null}
        collapsable={false}
        style={styles.page}
      >
        {children}
      </View>
      {asked && <QuestionDialog {...asked} onTitleShown={onTitleShown} />}
    </AskContext>
  );
}

const styles = StyleSheet.create({ page: { flex: 1 } });
