import { useRoute } from "@react-navigation/native";
import { useState } from "react";

/**
 * The route as it was when the form opened. A second tap before the screen
 * slides in replaces its params, and must not point the form at another record.
 * A form that was reopened brings the `formKey` that it is stored under.
 */
export function useFormRoute() {
  const route = useRoute();
  return useState(() => {
    const { formKey, ...params } = route.params ?? {};
    return {
      screen: route.name,
      params,
      formKey: formKey ?? JSON.stringify([route.name, params]),
    };
  })[0];
}
