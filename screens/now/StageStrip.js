import { View } from "react-native";
import { Text } from "../../components/Text";
import { Touch } from "../../components/Touch";
import stages from "../../content/stages.json";
import { stagePosition } from "../../helpers/stages";
import { joinParts } from "../../helpers/wording";
import { themedStyles } from "../../theme/themes";

export function StageStrip({ current, shown, onShow }) {
  const styles = useStyles();
  return (
    <View style={styles.strip}>
      {stages.map((stage) => {
        const position = stagePosition(stage.index, current.index);
        const isCurrent = stage === current;
        const isPreviewed = stage === shown && !isCurrent;
        const ink = isCurrent ? "onPrimary" : "onSurfaceVariant";
        return (
          <Touch
            key={stage.index}
            aria-label={joinParts([
              stage.title,
              position,
              isPreviewed && "shown below",
            ])}
            onPress={() => onShow(stage)}
            style={styles.target}
          >
            <View
              style={[
                styles.cell,
                styles[position],
                isPreviewed && styles.previewed,
              ]}
            >
              <Text kind={isCurrent ? "strong" : "detail"} ink={ink}>
                {stage.shortTitle}
              </Text>
              <Text kind="caption" ink={ink}>
                {stage.endHour === 1 ? "hour" : "hours"}
              </Text>
            </View>
          </Touch>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  // The overhang fits six 48 dp targets on a 320 dp screen.
  strip: { flexDirection: "row", flexWrap: "wrap", marginHorizontal: -4 },
  target: { flexGrow: 1, padding: 2 },
  cell: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 8,
    borderWidth: 2,
    borderColor: "transparent",
  },
  earlier: { backgroundColor: colors.surfaceVariant },
  current: { backgroundColor: colors.primary },
  upcoming: { backgroundColor: colors.surface },
  previewed: { borderColor: colors.onSurface },
}));
