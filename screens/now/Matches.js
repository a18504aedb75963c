import { useDispatch, useSelector } from "react-redux";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { useConfirm } from "../../components/Confirm";
import { IconLine } from "../../components/IconLine";
import { Text } from "../../components/Text";
import { showWriteFailure } from "../../components/Toasts";
import { Wrap } from "../../components/Wrap";
import { goByDay } from "../../helpers/followUp";
import { t } from "../../helpers/language";
import { officeOrKindTitle } from "../../helpers/logWording";
import { excerpt } from "../../helpers/text";
import { formatNearDay } from "../../helpers/wording";
import { selectToday } from "../../redux/clock";
import { ruleOutMatch } from "../../redux/contacts";
import { selectMatches } from "../../redux/followUp";
import { OfficeCallButton } from "../shared/OfficeCallButton";

const INK = "onTertiaryContainer";
const NOTES_SHOWN = 80;

function goByLine(day, today) {
  if (day === today) return t("match.goToday");
  const key = day > today ? "match.goBy" : "match.pastDay";
  return t(key, { day: formatNearDay(day) });
}

function Match({ office, call }) {
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const today = useSelector(selectToday);
  const name = officeOrKindTitle(office);

  async function ruleOut() {
    const isConfirmed = await confirm({
      title: t("match.ruleOut.title"),
      text: t("match.ruleOut.text", { name }),
      yes: t("match.notMine"),
    });
    if (isConfirmed) await dispatch(ruleOutMatch(call)).catch(showWriteFailure);
  }

  return (
    <Card tone="urgent">
      <IconLine icon="pets" variant="strong" ink={INK}>
        {t("match.at", { name })}
      </IconLine>
      <Text variant="title" ink={INK}>
        {goByLine(goByDay(call), today)}
      </Text>
      {Boolean(call.notes) && (
        <Text ink={INK}>{excerpt(call.notes, NOTES_SHOWN)}</Text>
      )}
      <Text variant="detail" ink={INK}>
        {t("match.bring")}
      </Text>
      <Wrap>
        <OfficeCallButton office={office} look="filled" />
        <Button look="quiet" label={t("match.notMine")} onPress={ruleOut} />
      </Wrap>
    </Card>
  );
}

/** Each possible match, pinned until the owner rules it out. */
export function Matches() {
  return useSelector(selectMatches).map((match) => (
    <Match key={match.call.id} {...match} />
  ));
}
