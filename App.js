import { ThemeProvider } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { useEffect } from "react";
import { useColorScheme } from "react-native";
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from "react-native-safe-area-context";
import { Provider, useSelector } from "react-redux";
import { ConfirmProvider } from "./components/Confirm";
import { ErrorBoundary } from "./components/ErrorBoundary";
import { useIconFont } from "./components/Icon";
import { Toasts } from "./components/Toasts";
import { hideSplash } from "./device/app";
import { moveFocusTo } from "./device/focus";
import { useApprovalNotice } from "./lifecycle/useApprovalNotice";
import { useForeground } from "./lifecycle/useForeground";
import { useLaunchChecks } from "./lifecycle/useLaunchChecks";
import { useWarmUp } from "./lifecycle/useWarmUp";
import { RootNavigator } from "./navigation/RootNavigator";
import { useDrawingKey } from "./navigation/useDrawingKey";
import { selectStorage } from "./redux/storage";
import { StorageFault } from "./screens/StorageFault";
import { darkTheme, lightTheme } from "./theme/themes";

function Background() {
  useForeground();
  useLaunchChecks();
  useApprovalNotice();
  useWarmUp();
  return null;
}

function OpenApp({ generation }) {
  return (
    <>
      <ErrorBoundary>
        {/* A reopened form might be what failed, so go to Now instead. */}
        {(hasFailed) => (
          <RootNavigator key={generation} reopensForms={!hasFailed} />
        )}
      </ErrorBoundary>
      <Background />
    </>
  );
}

function Launch() {
  const { isOpen, fault, generation } = useSelector(selectStorage);
  const drawingKey = useDrawingKey();
  const isReady = useIconFont() && (isOpen || fault !== null);

  useEffect(() => {
    if (isReady) hideSplash();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <>
      <ConfirmProvider drawingKey={drawingKey} onTitleShown={moveFocusTo}>
        {isOpen ? (
          <OpenApp generation={generation} />
        ) : (
          <StorageFault key={drawingKey} cause={fault} />
        )}
      </ConfirmProvider>
      <Toasts />
    </>
  );
}

export function App({ store }) {
  const theme = useColorScheme() === "dark" ? darkTheme : lightTheme;
  return (
    <Provider store={store}>
      <ThemeProvider value={theme}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <StatusBar style="auto" />
          <Launch />
        </SafeAreaProvider>
      </ThemeProvider>
    </Provider>
  );
}
