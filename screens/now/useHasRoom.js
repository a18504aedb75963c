import { useWindowDimensions } from "react-native";

// With less height than this, in text-scaled dp, the hero, the strip and the
// Contacted card would push every task off the first screen.
const ROOM_FOR_OVERVIEW = 760;

export function useHasRoom() {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale >= ROOM_FOR_OVERVIEW;
}
