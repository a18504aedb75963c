import { useRoute } from "@react-navigation/native";
import { useState } from "react";

/**
 * The route as it was when the form opened. A second tap before the screen
 * slides in replaces its params, and must not point the form at another record.
 */
export function useOpeningRoute() {
  return useState(useRoute())[0];
}
