import { useState } from "react";
import { FlatList, StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";
import { Button, IconButton } from "../components/Button";
import { Card } from "../components/Card";
import { Fold } from "../components/Fold";
import { Header } from "../components/Header";
import { usePageStyles } from "../components/Page";
import { listRows } from "../helpers/log/listRows";
import { kindTitle, ownDetails } from "../helpers/log/logWording";
import { t } from "../helpers/wording/translate";
import { selectKind } from "../redux/followUp";
import { PAGE_PADDING } from "../theme/metrics";
import { EntryCard } from "./contacts/EntryCard";
import { KindGuide } from "./contacts/KindGuide";
import { OfficeHeading } from "./contacts/OfficeHeading";
import { useOpenWithCase } from "./shared/useOpenWithCase";

const ADD_SIZE = 56;

/** One kind's offices, the longest waiting first, each with its calls. */
export function KindList({ route }) {
  const { officeType } = route.params;
  const title = kindTitle(officeType);
  const pageStyles = usePageStyles();
  const openWithCase = useOpenWithCase();
  const { offices } = useSelector((state) => selectKind(state, officeType));
  const [unfoldedIds, setUnfoldedIds] = useState([]);
  const addContact = () => openWithCase("ContactEditor", { officeType });
  const guide = <KindGuide officeType={officeType} />;

  function renderRow({ item: { office, entry, foldedCount } }) {
    if (entry) {
      const isWaiting = office.isDue && entry === office.entries[0];
      return (
        <EntryCard {...{ entry, isWaiting }} own={ownDetails(entry, office)} />
      );
    }
    if (!foldedCount) return <OfficeHeading office={office} />;
    return (
      <Button
        look="plain"
        icon="expand-more"
        label={t("call.showEarlier", { count: foldedCount })}
        onPress={() => setUnfoldedIds([...unfoldedIds, office.id])}
      />
    );
  }

  return (
    <View style={pageStyles.page}>
      <Header title={title} />
      <FlatList
        data={listRows(offices, unfoldedIds)}
        renderItem={renderRow}
        initialNumToRender={6}
        maxToRenderPerBatch={4}
        windowSize={3}
        contentContainerStyle={[pageStyles.column, styles.list]}
        ListHeaderComponent={
          offices.length === 0 ? (
            <Card>{guide}</Card>
          ) : (
            <Fold icon="search" label={t("editor.panels.find")}>
              {guide}
            </Fold>
          )
        }
        ListEmptyComponent={
          <Button
            look="filled"
            label={t("call.logFirst")}
            onPress={addContact}
          />
        }
      />
      <IconButton
        look="filled"
        icon="add"
        label={t("contacts.add", { kind: title })}
        onPress={addContact}
        style={styles.add}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { paddingBottom: ADD_SIZE + 2 * PAGE_PADDING },
  add: {
    position: "absolute",
    right: PAGE_PADDING,
    bottom: PAGE_PADDING,
    width: ADD_SIZE,
    height: ADD_SIZE,
  },
});
