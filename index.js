import { registerRootComponent } from "expo";
import { App } from "./App";
import { loadIconFont } from "./components/Icon";
import { openDatabase } from "./database/connection";
import { holdSplash } from "./device/app";
import { openBilling } from "./device/billing";
import { appLanguage } from "./device/locale";
import { createAppStore } from "./redux/store";

// Storage and the icon font load while React starts.
const database = openDatabase(appLanguage());
holdSplash();
loadIconFont();
const store = createAppStore({ database, ...openBilling() });

registerRootComponent(() => <App store={store} />);
