import { memo } from "react";
import { useSelector } from "react-redux";
import { Card, stripFor } from "../../components/Card";
import { Row } from "../../components/Row";
import { waitingLine } from "../../helpers/log/logWording";
import { t } from "../../helpers/wording/translate";
import { selectContactedCount } from "../../redux/contacts";
import { selectWaiting } from "../../redux/followUp";
import { CallsToMake } from "./CallsToMake";

export const ContactedCard = memo(function ContactedCard({ hasCalls }) {
  const count = useSelector(selectContactedCount);
  const waiting = useSelector((state) => waitingLine(selectWaiting(state)));
  const lines = [
    {
      text: t("contacts.contacted", { count }),
      variant: "title",
      ink: "onSurface",
    },
    { text: waiting, ink: "tertiary" },
  ];
  return (
    <Card strip={stripFor(count > 0, waiting)}>
      <Row isInCard lines={lines} to="ContactsTab" />
      {hasCalls && <CallsToMake />}
    </Card>
  );
});
