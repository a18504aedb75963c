import { createContext, useCallback, useRef } from "react";
import {
  FlatList,
  KeyboardAvoidingView,
  Platform,
  ScrollView,
  View,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { GAP, PAGE_PADDING } from "../theme/metrics";
import { themedStyles } from "../theme/themes";
import { Header } from "./Header";

/** Scrolls the page to one of its views, or without one to the top. */
export const RevealContext = createContext(null);

/**
 * A header over scrolling content that stays clear of the keyboard and the
 * system bars. `pinned` stays in view; a page with no controls `isReading`.
 */
export function Page({ pinned, isReading, children, ...header }) {
  const styles = usePageStyles();
  const { bottom } = useSafeAreaInsets();
  const scroller = useRef(null);

  const reveal = useCallback((view) => {
    const scrollTo = (_, y) => scroller.current?.scrollTo({ y });
    if (view) view.measureLayout(scroller.current.getInnerViewRef(), scrollTo);
    else scrollTo(0, 0);
  }, []);

  return (
    // On iOS the scroll view makes its own room for the keyboard.
    <KeyboardAvoidingView
      behavior={Platform.OS === "android" ? "padding" : undefined}
      style={styles.page}
    >
      <Header {...header} />
      {pinned && <View style={[styles.column, styles.pinned]}>{pinned}</View>}
      <ScrollView
        ref={scroller}
        automaticallyAdjustKeyboardInsets
        keyboardShouldPersistTaps="handled"
        tabIndex={isReading ? 0 : undefined}
        contentContainerStyle={[
          styles.column,
          { paddingBottom: PAGE_PADDING + bottom },
        ]}
      >
        <RevealContext value={reveal}>{children}</RevealContext>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

/** A page whose rows are drawn only as they come near the screen. */
export function ListPage({ title, bottom = 0, children, ...list }) {
  const styles = usePageStyles();
  return (
    <View style={styles.page}>
      <Header title={title} />
      <FlatList
        windowSize={3}
        maxToRenderPerBatch={4}
        contentContainerStyle={[
          styles.column,
          { paddingBottom: PAGE_PADDING + bottom },
        ]}
        {...list}
      />
      {children}
    </View>
  );
}

const usePageStyles = themedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.background },
  column: {
    alignSelf: "center",
    width: "100%",
    maxWidth: 640,
    gap: GAP,
    paddingHorizontal: PAGE_PADDING,
    paddingTop: 4,
  },
  pinned: { paddingBottom: 8 },
}));
