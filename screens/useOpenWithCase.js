import { useNavigation } from "@react-navigation/native";
import { useStore } from "react-redux";
import { selectHasCase } from "../redux/search";

/**
 * Like `navigate`, but by way of Setup if no search has been started. Give
 * `tab` for screens inside one, since Setup opens them from outside it.
 */
export function useOpenWithCase(tab) {
  const navigation = useNavigation();
  const store = useStore();
  return (name, params) => {
    if (selectHasCase(store.getState()))
      return navigation.navigate(name, params);
    const next = tab
      ? {
          name: "Tabs",
          params: { screen: tab, params: { screen: name, params } },
        }
      : { name, params };
    navigation.navigate("Setup", { next });
  };
}
