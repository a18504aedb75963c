import Constants from "expo-constants";
import { Platform } from "react-native";
import { storeBridge } from "../../modules/store-bridge";
import { createStoreBilling } from "./storeBilling";

/** The Billing to use, and the instant the app became a free download. */
export function openBilling() {
  // Constant in a phone's release build, which so leaves the stand-in out.
  if (__DEV__ || process.env.EXPO_OS === "web") {
    if (!storeBridge) {
      const { createStandInBilling } = require("./standIn");
      // A cut-over of its own lets the test store play a legacy buyer.
      return {
        billing: createStandInBilling(),
        freeSince: "2020-01-01T00:00Z",
      };
    }
  }
  return {
    billing: createStoreBilling(storeBridge, Platform.OS),
    freeSince: Constants.expoConfig?.extra?.freeSince,
  };
}
