import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { Fragment } from "react";
import { useDrawingKey } from "./useDrawingKey";

const { Navigator, Screen } = createNativeStackNavigator();

// Each screen draws its own header.
const screenOptions = { headerShown: false };

function Afresh({ children }) {
  return <Fragment key={useDrawingKey()}>{children}</Fragment>;
}

// Forms come back from their stored copies. The tabs are not drawn afresh,
// or they would forget which screens are open.
const screenLayout = ({ route, children }) =>
  route.name === "Tabs" ? children : <Afresh>{children}</Afresh>;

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
