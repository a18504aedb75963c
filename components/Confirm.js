import {
  createContext,
  use,
  useCallback,
  useDeferredValue,
  useState,
} from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { Later } from "./Later";
import { QuestionDialog } from "./QuestionDialog";

const ConfirmContext = createContext(null);

/** Gives `confirm({ title, text, yes, no })`, which resolves to the answer. */
export const useConfirm = () => use(ConfirmContext);

// A module loads when its element is made, so that has to wait for Later too.
const LateDialog = (props) => <QuestionDialog {...props} />;

export function ConfirmProvider({ children }) {
  const [open, setOpen] = useState(null);
  // Restyling the whole page can follow the dialog.
  const isCovered = useDeferredValue(open !== null);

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
        aria-hidden={isCovered}
        inert={isCovered}
        collapsable={false}
        style={styles.page}
      >
        {children}
      </View>
      <Later>
        <LateDialog question={open?.question} onAnswer={answer} />
      </Later>
    </ConfirmContext>
  );
}

const styles = StyleSheet.create({ page: { flex: 1 } });
