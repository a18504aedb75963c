import { NavigationContainer, useTheme } from "@react-navigation/native";
import { useState } from "react";
import { useStore } from "react-redux";
import { t } from "../helpers/wording/translate";
import { selectUnsavedForms } from "../redux/unsavedForms";
import { Stack } from "./Stack";
import { Tabs } from "./Tabs";

const screens = {
  Tabs: () => Tabs,
  Setup: () => require("../screens/Setup").Setup,
  PetProfile: () => require("../screens/PetProfile").PetProfile,
  ContactEditor: () => require("../screens/ContactEditor").ContactEditor,
  CardEditor: () => require("../screens/CardEditor").CardEditor,
};

const documentTitle = { formatter: () => t("app.name") };

/** The navigation state that has every unsaved form open again. */
function stateReopening(forms) {
  const routes = Object.entries(forms).map(([formKey, { screen, params }]) => ({
    name: screen,
    params: { ...params, formKey },
  }));
  const editors = routes.filter(({ name }) => name in screens);
  const tools = routes.filter(({ name }) => !(name in screens));
  const toolsTab = {
    name: "ToolsTab",
    state: { routes: [{ name: "Tools" }, ...tools] },
  };
  const state = tools.length > 0 ? { routes: [toolsTab] } : undefined;
  return { routes: [{ name: "Tabs", state }, ...editors] };
}

export function RootNavigator({ reopensForms }) {
  const theme = useTheme();
  const store = useStore();
  const [initialState] = useState(() =>
    stateReopening(reopensForms ? selectUnsavedForms(store.getState()) : {}),
  );
  return (
    <NavigationContainer {...{ theme, initialState, documentTitle }}>
      <Stack screens={screens} />
    </NavigationContainer>
  );
}
