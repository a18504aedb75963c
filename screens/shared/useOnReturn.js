import { useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";
import { watchAppState } from "../../device/clock";

/** Calls back when the owner comes back, from another screen or another app. */
export function useOnReturn(onReturn) {
  const navigation = useNavigation();
  const callBack = useEffectEvent(onReturn);
  useEffect(() => {
    const stopFocus = navigation.addListener("focus", () => callBack());
    const stopForeground = watchAppState(
      "active",
      () => navigation.isFocused() && callBack(),
    );
    return () => {
      stopFocus();
      stopForeground();
    };
  }, [navigation]);
}
