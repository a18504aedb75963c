import { useNavigation } from "@react-navigation/native";
import { use, useRef } from "react";
import { useDispatch, useSelector } from "react-redux";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { useConfirm } from "../../components/Confirm";
import { IconLine } from "../../components/IconLine";
import { RevealContext } from "../../components/Page";
import { Text } from "../../components/Text";
import { showWriteFailure } from "../../components/Toasts";
import { Touch } from "../../components/Touch";
import { Wrap } from "../../components/Wrap";
import { excerpt } from "../../helpers/forms/typedText";
import { goByLine, officeOrKindTitle } from "../../helpers/log/logWording";
import { joinParts } from "../../helpers/wording/format";
import { t } from "../../helpers/wording/translate";
import { selectToday } from "../../redux/clock";
import { ruleOnMatch } from "../../redux/contacts";
import { selectMatches } from "../../redux/followUp";
import { OfficeCallButton } from "../shared/OfficeCallButton";
import { useOnReturn } from "../shared/useOnReturn";

const INK = "onTertiaryContainer";
const NOTES_SHOWN = 80;

/** A card that arrived while the owner was elsewhere is in view on their return. */
function useRevealIfNew() {
  const reveal = use(RevealContext);
  const card = useRef(null);
  const isSeen = useRef(useNavigation().isFocused());
  useOnReturn(() => {
    if (!isSeen.current) reveal(card.current);
    isSeen.current = true;
  });
  return card;
}

function Match({ office, animal }) {
  const navigation = useNavigation();
  const card = useRevealIfNew();
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const today = useSelector(selectToday);
  const name = officeOrKindTitle(office);
  const [call] = animal.calls;
  const title = t("match.at", { name });
  const goBy = goByLine(animal.goBy, today);
  const notes = excerpt(animal.notes, NOTES_SHOWN);
  const openRecord = () =>
    navigation.navigate("ContactEditor", {
      officeType: call.officeType,
      id: call.id,
    });

  async function ruleOut() {
    const isConfirmed = await confirm({
      title: t("match.ruleOut.title"),
      text: t("match.ruleOut.text", { name }),
      yes: t("match.notMine"),
    });
    if (isConfirmed)
      await dispatch(ruleOnMatch(call, true)).catch(showWriteFailure);
  }

  return (
    <Card ref={card} tone="urgent">
      <Touch aria-label={joinParts([title, goBy, notes])} onPress={openRecord}>
        <IconLine icon="pets" variant="strong" ink={INK}>
          {title}
        </IconLine>
        <Text variant="title" ink={INK}>
          {goBy}
        </Text>
        {Boolean(notes) && <Text ink={INK}>{notes}</Text>}
      </Touch>
      <Wrap>
        <OfficeCallButton office={office} animalId={animal.id} look="filled" />
        <Button look="quiet" label={t("match.notMine")} onPress={ruleOut} />
      </Wrap>
    </Card>
  );
}

/** Each possible match, pinned until the owner rules it out. */
export function Matches() {
  return useSelector(selectMatches).map((match) => (
    <Match key={match.animal.calls[0].id} {...match} />
  ));
}
