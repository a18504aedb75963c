import { useState } from "react";
import { FlatList, StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";
import { Button, IconButton } from "../components/Button";
import { Card } from "../components/Card";
import { Header } from "../components/Header";
import { IconLine } from "../components/IconLine";
import { Later } from "../components/Later";
import { usePageStyles } from "../components/Page";
import officeKinds from "../content/offices.json";
import { officeTitle } from "../helpers/offices";
import { joinParts } from "../helpers/wording";
import { selectKind } from "../redux/contacts";
import { PAGE_PADDING } from "../theme/metrics";
import { CallCard } from "./contacts/CallCard";
import { KindGuide } from "./contacts/KindGuide";
import { OfficeHeading } from "./contacts/OfficeHeading";
import { useOpenWithCase } from "./useOpenWithCase";

// A long history is folded, so that one office does not bury the next.
const FOLD_ABOVE = 5;
const SHOWN_WHEN_FOLDED = 3;
const DUE_NAMES_LISTED = 5;
const ADD_SIZE = 56;

function rowsOf(offices, unfoldedKeys) {
  return offices.flatMap((office) => {
    const { key, calls } = office;
    const isFolded = calls.length > FOLD_ABOVE && !unfoldedKeys.includes(key);
    const shown = isFolded ? calls.slice(0, SHOWN_WHEN_FOLDED) : calls;
    const foldedCount = calls.length - shown.length;
    return [
      { key, office },
      ...shown.map((call) => ({ key: call.id, office, call })),
      ...(isFolded ? [{ key: `more:${key}`, office, foldedCount }] : []),
    ];
  });
}

// The list runs latest first, which puts the neglected offices last.
function DueSummary({ offices }) {
  const due = offices.filter((office) => office.isDue).reverse();
  if (due.length === 0 || offices.length === 1) return null;
  const unlisted = due.length - DUE_NAMES_LISTED;
  const names = due.slice(0, DUE_NAMES_LISTED).map(officeTitle);
  return (
    <IconLine icon="phone-callback" kind="strong" ink="tertiary">
      {`To call again: ${joinParts([...names, unlisted > 0 && `and ${unlisted} more`])}`}
    </IconLine>
  );
}

/** One kind's calls, grouped by office. */
export function OfficeKind({ route }) {
  const { officeType } = route.params;
  const kind = officeKinds[officeType];
  const pageStyles = usePageStyles();
  const openWithCase = useOpenWithCase();
  const { offices } = useSelector((state) => selectKind(state, officeType));
  const [unfoldedKeys, setUnfoldedKeys] = useState([]);
  const addContact = () => openWithCase("ContactEditor", { officeType });

  function renderRow({ item: { office, call, foldedCount } }) {
    if (call) {
      const isDue = office.isDue && call === office.calls[0];
      return <CallCard call={call} isDue={isDue} />;
    }
    if (!foldedCount) return <OfficeHeading office={office} />;
    return (
      <Button
        look="plain"
        icon="expand-more"
        label={`Show ${foldedCount} earlier calls`}
        onPress={() => setUnfoldedKeys([...unfoldedKeys, office.key])}
      />
    );
  }

  return (
    <View style={pageStyles.page}>
      <Header title={kind.title} />
      <Later>
        <FlatList
          data={rowsOf(offices, unfoldedKeys)}
          renderItem={renderRow}
          initialNumToRender={6}
          maxToRenderPerBatch={4}
          windowSize={5}
          contentContainerStyle={[pageStyles.column, styles.list]}
          ListHeaderComponent={
            <View style={styles.top}>
              <Card>
                <KindGuide kind={kind} />
              </Card>
              <DueSummary offices={offices} />
            </View>
          }
          ListEmptyComponent={
            <Button
              look="filled"
              label="Log the first call"
              onPress={addContact}
            />
          }
        />
      </Later>
      <IconButton
        look="filled"
        icon="add"
        label={`Add contact, ${kind.title}`}
        onPress={addContact}
        style={styles.add}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { paddingBottom: ADD_SIZE + 2 * PAGE_PADDING },
  top: { gap: 12 },
  add: {
    position: "absolute",
    right: PAGE_PADDING,
    bottom: PAGE_PADDING,
    width: ADD_SIZE,
    height: ADD_SIZE,
  },
});
