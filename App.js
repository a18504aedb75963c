import { StatusBar } from "expo-status-bar";
import { useEffect } from "react";
import { useColorScheme } from "react-native";
import { PaperProvider } from "react-native-paper";
import { Provider, useSelector } from "react-redux";
import { ConfirmProvider } from "./components/Confirm";
import { ErrorBoundary } from "./components/ErrorBoundary";
import { FaultPage } from "./components/FaultPage";
import { Later } from "./components/Later";
import { Toasts } from "./components/Toasts";
import { hideSplash, restartApp } from "./device/app";
import { RootNavigator } from "./navigation/RootNavigator";
import { selectStorage } from "./redux/storage";
import { useLaunchChecks } from "./redux/useLaunchChecks";
import { useLifecycle } from "./redux/useLifecycle";
import { darkTheme, lightTheme } from "./theme/themes";

function OpenApp({ generation }) {
  useLifecycle();
  useLaunchChecks();
  return (
    <ErrorBoundary>
      {(hasFailed) => (
        <ConfirmProvider>
          {/* A reopened form might be what failed, so go to Now instead. */}
          <RootNavigator key={generation} reopensForms={!hasFailed} />
        </ConfirmProvider>
      )}
    </ErrorBoundary>
  );
}

function Launch() {
  const { isOpen, fault, generation } = useSelector(selectStorage);

  useEffect(() => {
    if (isOpen || fault) hideSplash();
  }, [isOpen, fault]);

  if (fault) {
    return (
      <FaultPage
        fault={fault}
        action="Try again"
        onPress={() => restartApp()}
      />
    );
  }
  return isOpen && <OpenApp generation={generation} />;
}

export function App({ store }) {
  const theme = useColorScheme() === "dark" ? darkTheme : lightTheme;
  return (
    <Provider store={store}>
      <PaperProvider theme={theme}>
        <StatusBar style="auto" />
        <Launch />
        <Later>
          <Toasts />
        </Later>
      </PaperProvider>
    </Provider>
  );
}
