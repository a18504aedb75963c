import { useNavigation } from "@react-navigation/native";
import { memo, useState } from "react";
import { View } from "react-native";
import { useSelector } from "react-redux";
import { Icon } from "../../components/Icon";
import { Detail, Text } from "../../components/Text";
import { Touch } from "../../components/Touch";
import {
  followUpLine,
  officeOrKindTitle,
  openingLine,
} from "../../helpers/log/logWording";
import { joinParts } from "../../helpers/wording/format";
import { t } from "../../helpers/wording/translate";
import { selectToday } from "../../redux/clock";
import { selectCallsToMake } from "../../redux/followUp";
import { GAP } from "../../theme/metrics";
import { themedStyles } from "../../theme/themes";
import { OfficeCallButton } from "../shared/OfficeCallButton";

const FIRST_SHOWN = 3;

const CallRow = memo(function CallRow({ office, today }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { id: officeId, officeType } = office;
  const name = officeOrKindTitle(office);
  const why = followUpLine(office, today);
  return (
    <View style={[styles.row, styles.wrapping]}>
      <Touch
        aria-label={joinParts([name, why])}
        onPress={() =>
          navigation.navigate("ContactEditor", { officeType, officeId })
        }
        style={styles.words}
      >
        <Text variant="strong" numberOfLines={2}>
          {name}
        </Text>
        <Detail ink="tertiary">{why}</Detail>
      </Touch>
      <OfficeCallButton office={office} />
    </View>
  );
});

function Unfolder({ label, isOpen, onToggle }) {
  const styles = useStyles();
  return (
    <Touch
      aria-label={label}
      aria-expanded={isOpen}
      onPress={() => onToggle(!isOpen)}
      style={styles.row}
    >
      <Detail style={styles.words}>{label}</Detail>
      <Icon name={isOpen ? "expand-less" : "expand-more"} />
    </Touch>
  );
}

function CallRows({ offices, today }) {
  const [isWhole, setWhole] = useState(false);
  const count = offices.length - FIRST_SHOWN;
  return (
    <>
      {(isWhole ? offices : offices.slice(0, FIRST_SHOWN)).map((office) => (
        <CallRow key={office.id} {...{ office, today }} />
      ))}
      {count > 0 && (
        <Unfolder
          label={t(isWhole ? "calls.fewer" : "calls.more", { count })}
          isOpen={isWhole}
          onToggle={setWhole}
        />
      )}
    </>
  );
}

/** The offices that are due, by name. Those that are closed fold to a line. */
export const CallsToMake = memo(function CallsToMake() {
  const { now, waiting, openingDay } = useSelector(selectCallsToMake);
  const today = useSelector(selectToday);
  const [isUnfolded, setUnfolded] = useState(false);
  return (
    <>
      <CallRows offices={now} today={today} />
      {waiting.length > 0 && (
        <Unfolder
          label={joinParts(
            [
              t("calls.toMake", { count: waiting.length }),
              openingLine(openingDay, today),
            ],
            t("grammar.space"),
          )}
          isOpen={isUnfolded}
          onToggle={setUnfolded}
        />
      )}
      {isUnfolded && <CallRows offices={waiting} today={today} />}
    </>
  );
});

const useStyles = themedStyles((colors) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    paddingHorizontal: GAP,
    paddingVertical: 6,
    borderTopWidth: 1,
    borderTopColor: colors.background,
  },
  wrapping: { flexWrap: "wrap" },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 140 },
}));
