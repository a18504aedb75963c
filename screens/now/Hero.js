import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import { useSelector } from "react-redux";
import { Icon } from "../../components/Icon";
import { Text } from "../../components/Text";
import { Touch } from "../../components/Touch";
import { Wrap } from "../../components/Wrap";
import { animalWord } from "../../helpers/script";
import { formatDuration } from "../../helpers/wording";
import {
  selectElapsedMinutes,
  selectIsFound,
  selectPet,
} from "../../redux/search";
import { GAP } from "../../theme/metrics";
import { themedStyles } from "../../theme/themes";

export const HERO_INK = "onPrimaryContainer";

/** The pet and the elapsed time. A tap reopens Setup to correct the time. */
export function Hero({ ref, title, aside }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const pet = useSelector(selectPet);
  const isFound = useSelector(selectIsFound);
  const elapsed = formatDuration(useSelector(selectElapsedMinutes));
  const name = pet.name || `Your ${animalWord(pet.species)}`;
  const lead = `${name} ${isFound ? "was" : "has been"} missing for`;

  return (
    <View ref={ref} style={styles.hero}>
      <Touch
        aria-label={`${lead} ${elapsed}. Edit the missing time`}
        onPress={() => navigation.navigate("Setup")}
        style={styles.clock}
      >
        <View style={styles.badge}>
          <Icon name={isFound ? "favorite" : "hourglass-top"} ink="onPrimary" />
        </View>
        <View style={styles.words}>
          <Text kind="detail" ink={HERO_INK}>
            {lead}
          </Text>
          <Text kind="display" ink={HERO_INK} maxFontSizeMultiplier={1.4}>
            {elapsed}
          </Text>
        </View>
        <Icon name="edit" size={20} ink={HERO_INK} />
      </Touch>
      <Wrap style={styles.stage}>
        <Text kind="title" ink={HERO_INK} role="heading" style={styles.title}>
          {title}
        </Text>
        {aside}
      </Wrap>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  hero: { borderRadius: 12, backgroundColor: colors.primaryContainer },
  clock: {
    flexDirection: "row",
    alignItems: "center",
    gap: GAP,
    padding: 14,
    paddingBottom: 6,
  },
  badge: { padding: 10, borderRadius: 22, backgroundColor: colors.primary },
  words: { flex: 1 },
  stage: {
    justifyContent: "space-between",
    rowGap: 0,
    paddingHorizontal: 14,
    paddingBottom: GAP,
  },
  title: { fontWeight: "600" },
}));
