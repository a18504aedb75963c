import { useState } from "react";
import { StyleSheet } from "react-native";
import { useSelector } from "react-redux";
import { Button } from "../components/Button";
import { Card } from "../components/Card";
import { ListPage } from "../components/Page";
import { folding, Row } from "../components/Row";
import { Heading } from "../components/Text";
import { listRows } from "../helpers/log/listRows";
import { kindTitle, ownNumber } from "../helpers/log/logWording";
import { t } from "../helpers/wording/translate";
import { selectCards, selectKind } from "../redux/followUp";
import { selectRegion } from "../redux/locale";
import { PAGE_PADDING } from "../theme/metrics";
import { EntryCard, SightingCard } from "./contacts/EntryCard";
import { KindGuide } from "./contacts/KindGuide";
import { OfficeHeading } from "./contacts/OfficeHeading";
import { MatchCard } from "./shared/MatchCard";
import { useOpenWithCase } from "./shared/useOpenWithCase";

const ADD_SIZE = 56;

/** One kind's sightings, then its offices in Now's order, each with its calls. */
export function KindList({ route }) {
  const { officeType } = route.params;
  const title = kindTitle(officeType);
  const openWithCase = useOpenWithCase();
  const { offices, sightings } = useSelector((state) =>
    selectKind(state, officeType),
  );
  const cards = useSelector(selectCards);
  const region = useSelector(selectRegion);
  const [unfoldedIds, setUnfoldedIds] = useState([]);
  const addContact = () => openWithCase("ContactEditor", { officeType });
  const [isGuideOpen, setGuideOpen] = useState(false);
  const rows = listRows({ offices, cards, sightings }, unfoldedIds);

  function renderRow({ item }) {
    const { office, card, entry, sighting, groupId, foldedCount } = item;
    if (item.headsSightings) return <Heading>{t("sighting.all")}</Heading>;
    if (sighting) return <SightingCard sighting={sighting} />;
    if (card) return <MatchCard card={card} />;
    if (entry) {
      const isLatest = entry === office.entries[0];
      return (
        <EntryCard
          {...{ entry, isLatest }}
          officeName={office.name}
          ownNumber={ownNumber(entry, office, region)}
          isWaiting={office.isDue && isLatest}
        />
      );
    }
    if (!foldedCount) return <OfficeHeading office={office} />;
    return (
      <Button
        look="plain"
        icon="expand-more"
        label={t("call.showEarlier", { count: foldedCount })}
        onPress={() => setUnfoldedIds([...unfoldedIds, groupId])}
      />
    );
  }

  return (
    <ListPage
      title={title}
      bottom={ADD_SIZE + PAGE_PADDING}
      data={rows}
      renderItem={renderRow}
      initialNumToRender={6}
      ListHeaderComponent={
        <>
          {rows.length > 0 && (
            <Row
              icon="search"
              lines={[{ text: t("editor.panels.find"), variant: "body" }]}
              {...folding(isGuideOpen, setGuideOpen)}
            />
          )}
          {(isGuideOpen || rows.length === 0) && (
            <Card>
              <KindGuide officeType={officeType} />
            </Card>
          )}
        </>
      }
      ListEmptyComponent={
        <Button look="filled" label={t("call.logFirst")} onPress={addContact} />
      }
    >
      <Button
        isSquare
        look="filled"
        icon="add"
        label={t("contacts.add", { kind: title })}
        onPress={addContact}
        style={styles.add}
      />
    </ListPage>
  );
}

const styles = StyleSheet.create({
  add: {
    position: "absolute",
    right: PAGE_PADDING,
    bottom: PAGE_PADDING,
    width: ADD_SIZE,
    height: ADD_SIZE,
  },
});
