import { useNavigation } from "@react-navigation/native";
import { useStore } from "react-redux";
import { selectHasCase } from "../../redux/search";

const EDITORS = ["ContactEditor", "PetProfile"];

/** Like `navigate`, but by way of Setup if no search has been started. */
export function useOpenWithCase() {
  const navigation = useNavigation();
  const store = useStore();
  return (name, params) =>
    selectHasCase(store.getState())
      ? navigation.navigate(name, params)
      : navigation.navigate("Setup", { next: { name, params } });
}

/** Goes on from Setup to the screen that the owner had asked for. */
export function leaveSetupFor(navigation, { name, params }) {
  if (EDITORS.includes(name)) return navigation.replace(name, params);
  // `initial` keeps the Tools list beneath, if the tab has yet to be opened.
  const tool = { screen: name, initial: false };
  navigation.popTo("Tabs", { screen: "ToolsTab", params: tool });
}
