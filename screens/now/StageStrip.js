import { View } from "react-native";
import { memoControl } from "../../components/memoControl";
import { Text } from "../../components/Text";
import { Touch } from "../../components/Touch";
import stages from "../../content/stages.json";
import { stageLabel, stagePosition } from "../../helpers/timeline/stages";
import { joinParts } from "../../helpers/wording/format";
import { t } from "../../helpers/wording/translate";
import { TARGET } from "../../theme/metrics";
import { themedStyles } from "../../theme/themes";

export const StageStrip = memoControl(function StageStrip({
  ref,
  current,
  shown,
  onShow,
}) {
  const styles = useStyles();
  return (
    <View ref={ref} collapsable={false} style={styles.strip}>
      {stages.map((stage) => {
        const isCurrent = stage === current;
        const isPreviewed = stage === shown && !isCurrent;
        return (
          <Touch
            key={stage.index}
            aria-label={joinParts([
              stageLabel(stage, current),
              isPreviewed && t("now.shownBelow"),
            ])}
            onPress={() => onShow(stage)}
            style={[
              styles.cell,
              styles[stagePosition(stage, current)],
              isPreviewed && styles.previewed,
            ]}
          >
            <Text
              variant="detail"
              ink={isCurrent ? "onPrimary" : "onSurfaceVariant"}
              maxScale={1.2}
              style={[styles.label, isCurrent && styles.currentLabel]}
            >
              {t(`stages.${stage.index}.short`)}
            </Text>
          </Touch>
        );
      })}
    </View>
  );
}, "onShow");

const useStyles = themedStyles((colors) => ({
  // On a 320 dp screen, six targets overhang the page's padding.
  strip: {
    flexDirection: "row",
    justifyContent: "space-between",
    alignSelf: "center",
    width: "100%",
    minWidth: stages.length * (TARGET + 1),
  },
  cell: {
    width: "15.8%",
    justifyContent: "center",
    borderRadius: 8,
    borderBottomWidth: 3,
    paddingTop: 3,
    borderColor: "transparent",
  },
  earlier: { backgroundColor: colors.surfaceVariant },
  current: { backgroundColor: colors.primary },
  upcoming: { backgroundColor: colors.surface },
  previewed: { borderColor: colors.onSurface },
  label: { textAlign: "center", lineHeight: 18 },
  currentLabel: { fontWeight: "700" },
}));
