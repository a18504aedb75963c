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
import { FaultPage } from "./components/FaultPage";
import { useIconFont } from "./components/Icon";
import { Later } from "./components/Later";
import { Toasts } from "./components/Toasts";
import { hideSplash, restartApp } from "./device/app";
import { RootNavigator } from "./navigation/RootNavigator";
import { selectStorage } from "./redux/storage";
import { useLaunchChecks } from "./redux/useLaunchChecks";
import { useLifecycle } from "./redux/useLifecycle";
import { darkTheme, lightTheme, ThemeContext } from "./theme/themes";

function Background() {
  useLifecycle();
  useLaunchChecks();
  return <Toasts />;
}

function OpenApp({ generation }) {
  return (
    <>
      <ErrorBoundary>
        {(hasFailed) => (
          <ConfirmProvider>
            {/* A reopened form might be what failed, so go to Now instead. */}
            <RootNavigator key={generation} reopensForms={!hasFailed} />
          </ConfirmProvider>
        )}
      </ErrorBoundary>
      <Later>
        <Background />
      </Later>
    </>
  );
}

function Launch() {
  const { isOpen, fault, generation } = useSelector(selectStorage);
  const isReady = useIconFont() && (isOpen || fault !== null);

  useEffect(() => {
    if (isReady) hideSplash();
  }, [isReady]);

  if (!isReady) return null;
  if (isOpen) return <OpenApp generation={generation} />;
  return (
    <FaultPage fault={fault} action="Try again" onPress={() => restartApp()} />
  );
}

export function App({ store }) {
  const theme = useColorScheme() === "dark" ? darkTheme : lightTheme;
  return (
    <Provider store={store}>
      <ThemeContext value={theme}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <StatusBar style="auto" />
          <Launch />
        </SafeAreaProvider>
      </ThemeContext>
    </Provider>
  );
}
