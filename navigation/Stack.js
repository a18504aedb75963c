import { createNativeStackNavigator } from "@react-navigation/native-stack";

const { Navigator, Screen } = createNativeStackNavigator();

// Each screen draws its own header.
const screenOptions = { headerShown: false };

/** `screens` maps route names to loaders; the first is the stack's root. */
export function Stack({ screens }) {
  return (
    <Navigator screenOptions={screenOptions}>
      {Object.entries(screens).map(([name, load]) => (
        <Screen key={name} name={name} getComponent={load} />
      ))}
    </Navigator>
  );
}
