import { View } from "react-native";
import { useSelector } from "react-redux";
import { Icon } from "../../components/Icon";
import { Text } from "../../components/Text";
import { Touch } from "../../components/Touch";
import { Wrap } from "../../components/Wrap";
import { excerpt } from "../../helpers/forms/typedText";
import {
  minutesToNextStage,
  stageAt,
  stageTitle,
} from "../../helpers/timeline/stages";
import { formatDuration, formatMoment } from "../../helpers/wording/format";
import { t } from "../../helpers/wording/translate";
import { selectToday } from "../../redux/clock";
import {
  selectElapsedMinutes,
  selectFoundAt,
  selectPet,
} from "../../redux/search";
import { GAP } from "../../theme/metrics";
import { themedStyles } from "../../theme/themes";
import { useHasRoom } from "./useHasRoom";

const INK = "onPrimaryContainer";
// Any more would push the first thing to do off the screen.
const NAME_SHOWN = { roomy: 32, short: 16 };

function asideOf(minutes, foundAt, today) {
  if (foundAt) return formatMoment(foundAt, today);
  const left = minutesToNextStage(minutes);
  return left === null
    ? t("notices.support")
    : t("now.nextStage", { duration: formatDuration(left) });
}

/** The pet, the elapsed time and the stage. A tap corrects the time. */
export function Hero() {
  const styles = useStyles();
  const hasRoom = useHasRoom();
  const pet = useSelector(selectPet);
  const foundAt = useSelector(selectFoundAt);
  const minutes = useSelector(selectElapsedMinutes);
  const today = useSelector(selectToday);
  const duration = formatDuration(minutes);
  const name =
    excerpt(pet.name, NAME_SHOWN[hasRoom ? "roomy" : "short"]) ||
    t(`now.yourPet.${pet.species ?? "other"}`);
  const lead = t(foundAt ? "now.wasMissing" : "now.isMissing", { name });

  return (
    <View style={styles.hero}>
      <Touch
        aria-label={t("now.editTime", { lead, duration })}
        to="Setup"
        style={styles.clock}
      >
        {hasRoom && (
          <Icon
            name={foundAt ? "favorite" : "hourglass-top"}
            ink="onPrimary"
            style={styles.badge}
          />
        )}
        <View style={styles.words}>
          <Text variant="detail" ink={INK}>
            {lead}
          </Text>
          <Text variant="section" ink={INK} maxScale={1.4}>
            {duration}
          </Text>
        </View>
        <Icon name="edit" size={20} ink={INK} />
      </Touch>
      <Wrap isSpread style={styles.stage}>
        <Text variant="strong" ink={INK} role="heading">
          {foundAt ? t("found.title") : stageTitle(stageAt(minutes))}
        </Text>
        <Text variant="detail" ink={INK} style={styles.aside}>
          {asideOf(minutes, foundAt, today)}
        </Text>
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
    paddingHorizontal: GAP,
    paddingTop: 10,
    paddingBottom: 2,
  },
  badge: {
    padding: 8,
    borderRadius: 20,
    overflow: "hidden",
    backgroundColor: colors.primary,
  },
  words: { flex: 1 },
  stage: {
    paddingHorizontal: GAP,
    paddingBottom: 10,
  },
  aside: { flexShrink: 1 },
}));
