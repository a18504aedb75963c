import { memo, useState } from "react";
import { View } from "react-native";
import { useSelector } from "react-redux";
import { folding, Row } from "../../components/Row";
import { Words } from "../../components/Text";
import { Touch } from "../../components/Touch";
import { excerpt } from "../../helpers/forms/typedText";
import {
  followUpLines,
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
  const { id: officeId, officeType } = office;
  const name = excerpt(officeOrKindTitle(office), 48);
  const why = followUpLines(office, today);
  return (
    <View style={styles.row}>
      <Touch
        aria-label={joinParts([name, ...why])}
        to="ContactEditor"
        params={{ officeType, officeId }}
        style={styles.words}
      >
        <Words
          lines={[
            { text: name, variant: "strong", ink: "onSurface" },
            ...why.map((text) => ({ text, ink: "tertiary" })),
          ]}
        />
      </Touch>
      <OfficeCallButton office={office} />
    </View>
  );
});

function CallRows({ offices, today }) {
  const [isWhole, setWhole] = useState(false);
  const count = offices.length - FIRST_SHOWN;
  const more = t(isWhole ? "calls.fewer" : "calls.more", { count });
  return (
    <>
      {(isWhole ? offices : offices.slice(0, FIRST_SHOWN)).map((office) => (
        <CallRow key={office.id} {...{ office, today }} />
      ))}
      {count > 0 && (
        <Row
          isInCard
          lines={[{ text: more }]}
          {...folding(isWhole, setWhole)}
        />
      )}
    </>
  );
}

/** The offices that are due, by name. Those that are closed fold to a line. */
export const CallsToMake = memo(function CallsToMake() {
  const { now, waiting, openingDay } = useSelector(selectCallsToMake);
  const today = useSelector(selectToday);
  const [isOpen, setOpen] = useState(false);
  const count = waiting.length;
  const line =
    count > 0 &&
    t("calls.toMake", { count, opening: openingLine(openingDay, today) });
  return (
    <>
      <CallRows offices={now} today={today} />
      {line && (
        <Row isInCard lines={[{ text: line }]} {...folding(isOpen, setOpen)} />
      )}
      {isOpen && <CallRows offices={waiting} today={today} />}
    </>
  );
});

const useStyles = themedStyles((colors) => ({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: 8,
    paddingHorizontal: GAP,
    paddingVertical: 6,
    borderTopWidth: 1,
    borderTopColor: colors.background,
  },
  words: { flex: 1, flexBasis: 140, justifyContent: "center" },
}));
