import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";
import { Badge } from "../../components/Badge";
import { Detail, Heading } from "../../components/Text";
import { Wrap } from "../../components/Wrap";
import {
  followUpLines,
  officeTitle,
  referencesLine,
} from "../../helpers/log/logWording";
import { joinParts } from "../../helpers/wording/format";
import { t } from "../../helpers/wording/translate";
import { selectToday } from "../../redux/clock";
import { OfficeCallButton } from "../shared/OfficeCallButton";
import { OtherNumbers } from "./OtherNumbers";

export const OfficeHeading = memo(function OfficeHeading({ office }) {
  const { name, phone, calls, isDue } = office;
  const title = officeTitle(office);
  const followUp = followUpLines(office, useSelector(selectToday));
  const details = joinParts(
    [name && phone, referencesLine(office), ...(isDue ? [] : followUp)],
    " · ",
  );
  const logLabel = t(calls.length > 0 ? "office.logAnother" : "office.log");

  return (
    <View style={styles.office}>
      <Heading>{title}</Heading>
      {Boolean(details) && <Detail>{details}</Detail>}
      {isDue && (
        <Wrap>
          {followUp.map((line) => (
            <Badge key={line} label={line} />
          ))}
        </Wrap>
      )}
      <Wrap style={styles.actions}>
        {Boolean(phone) && (
          <OfficeCallButton
            office={office}
            look={isDue ? "filled" : "outlined"}
          />
        )}
        <OfficeCallButton
          office={office}
          dials={false}
          look={phone ? "plain" : "outlined"}
          icon={null}
          label={logLabel}
          aria-label={logLabel}
          accessibilityHint={title}
        />
        <OtherNumbers office={office} />
      </Wrap>
    </View>
  );
});

const styles = StyleSheet.create({
  office: { gap: 4, paddingTop: 8 },
  actions: { paddingVertical: 4 },
});
