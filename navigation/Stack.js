import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { Fragment } from "react";
import { useSelector } from "react-redux";
import { selectLanguage } from "../redux/locale";

const { Navigator, Screen } = createNativeStackNavigator();

// Each screen draws its own header.
const screenOptions = { headerShown: false };

function InLanguage({ children }) {
  return <Fragment key={useSelector(selectLanguage)}>{children}</Fragment>;
}

// A new language draws each screen afresh, and forms come back from their
// stored copies. The tabs stay, or they would forget which screens are open.
const screenLayout = ({ route, children }) =>
  route.name === "Tabs" ? children : <InLanguage>{children}</InLanguage>;

/** `screens` maps route names to loaders; the first is the stack's root. */
export function Stack({ screens }) {
  return (
    <Navigator {...{ screenOptions, screenLayout }}>
      {Object.entries(screens).map(([name, load]) => (
        <Screen key={name} name={name} getComponent={load} />
      ))}
    </Navigator>
  );
}
