import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { Button } from "../../components/Button";
import { DueBadge } from "../../components/DueBadge";
import { Detail, Heading } from "../../components/Text";
import { Wrap } from "../../components/Wrap";
import { carriedOver } from "../../helpers/contactForm";
import { formatDay } from "../../helpers/days";
import { officeTitle } from "../../helpers/offices";
import { joinParts } from "../../helpers/wording";

export function OfficeHeading({ office }) {
  const navigation = useNavigation();
  const { officeType } = office.calls[0];
  const title = officeTitle(office);
  const details = joinParts(
    [
      office.name && office.phone,
      office.dueDay && !office.isDue && `Next call ${formatDay(office.dueDay)}`,
    ],
    " · ",
  );

  // Call goes through the editor too, so that no call goes unlogged.
  const logCall = (dialsAtOnce) =>
    navigation.navigate("ContactEditor", {
      officeType,
      carried: carriedOver(office),
      dialsAtOnce,
    });

  return (
    <View style={styles.office}>
      <Heading>{title}</Heading>
      {Boolean(details) && <Detail>{details}</Detail>}
      <DueBadge count={office.isDue ? 1 : 0} />
      <Wrap style={styles.actions}>
        <Button
          icon="call"
          label="Call"
          accessibilityHint={title}
          disabled={!office.phone}
          onPress={() => logCall(true)}
        />
        <Button
          look="outlined"
          label="Log another call"
          accessibilityHint={title}
          onPress={() => logCall(false)}
        />
      </Wrap>
    </View>
  );
}

const styles = StyleSheet.create({
  office: { gap: 4, paddingTop: 8 },
  actions: { paddingTop: 4 },
});
