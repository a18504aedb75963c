import DateTimePicker from "@react-native-community/datetimepicker";
import { useTheme } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { t } from "../helpers/wording/translate";

/** iOS's wheel. It sets its own width, whatever its style, so it is scaled to fit. */
export function DateWheel(picker) {
  const { dark } = useTheme();
  const [room, setRoom] = useState(Infinity);
  const [width, setWidth] = useState(0);
  const scale = Math.min(1, room / width);
  return (
    <View onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.width)}>
      <DateTimePicker
        display="spinner"
        themeVariant={dark ? "dark" : "light"}
        locale={t("date.pickerLocale")}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={[styles.wheel, { transform: [{ scale }] }]}
        {...picker}
      />
    </View>
  );
}

const styles = StyleSheet.create({ wheel: { alignSelf: "center" } });
