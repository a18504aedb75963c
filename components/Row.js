import { joinParts } from "../helpers/wording/format";
import { t } from "../helpers/wording/translate";
import { GAP, RADIUS } from "../theme/metrics";
import { themedStyles } from "../theme/themes";
import { Icon } from "./Icon";
import { Words } from "./Text";
import { Touch } from "./Touch";

export const lockedLabel = (label, isLocked) =>
  isLocked ? t("tools.locked", { label }) : label;

/**
 * A control that is a few `lines` of words between two icons; see `Words`. It is
 * its own card unless it `isInCard`.
 */
export function Row({
  icon,
  label,
  lines = [{ text: label, variant: "title" }],
  isLocked,
  endIcon = isLocked ? "lock" : "chevron-right",
  isInCard,
  numberOfLines,
  style,
  ...props
}) {
  const styles = useStyles();
  return (
    <Touch
      aria-label={lockedLabel(
        joinParts(lines.map(({ text }) => text)),
        isLocked,
      )}
      style={[styles.row, isInCard ? styles.inCard : styles.card, style]}
      {...props}
    >
      {icon && <Icon name={icon} />}
      <Words {...{ lines, numberOfLines }} style={styles.words} />
      {endIcon && <Icon name={endIcon} />}
    </Touch>
  );
}

/** Props for a row that folds something away. */
export const folding = (isOpen, setOpen) => ({
  endIcon: isOpen ? "expand-less" : "expand-more",
  "aria-expanded": isOpen,
  onPress: () => setOpen(!isOpen),
});

const useStyles = themedStyles((colors) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: GAP,
    paddingHorizontal: GAP,
  },
  card: {
    paddingVertical: GAP,
    borderRadius: RADIUS,
    backgroundColor: colors.surface,
  },
  inCard: {
    paddingVertical: 6,
    borderTopWidth: 1,
    borderColor: colors.background,
  },
  words: { flex: 1 },
}));
