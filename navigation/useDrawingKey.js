import { useWindowDimensions } from "react-native";
import { useSelector } from "react-redux";
import { selectLanguage } from "../redux/locale";

/**
 * Changes when everything must be drawn afresh: for a new language, or a new
 * text size, which a phone would otherwise clip to the old boxes.
 */
export const useDrawingKey = () =>
  `${useSelector(selectLanguage)} ${useWindowDimensions().fontScale}`;
