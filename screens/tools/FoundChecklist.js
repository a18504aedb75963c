import { memo } from "react";
import { FlatList, View } from "react-native";
import { useDispatch, useSelector } from "react-redux";
import { Card } from "../../components/Card";
import { CheckRow } from "../../components/CheckRow";
import { Header } from "../../components/Header";
import { usePageStyles } from "../../components/Page";
import { showWriteFailure } from "../../components/Toasts";
import { checklistItems } from "../../helpers/log/foundChecklist";
import { t } from "../../helpers/wording/translate";
import { selectOffices } from "../../redux/followUp";
import { checklistTicks } from "../../redux/ticks";
import { PAGE_PADDING } from "../../theme/metrics";
import { UnlockGate } from "../unlock/UnlockGate";

const Item = memo(function Item({ id, text, how }) {
  const dispatch = useDispatch();
  const isDone = useSelector((state) =>
    Boolean(checklistTicks.selectMarks(state)[id]),
  );
  const tick = (isNowDone) =>
    dispatch(checklistTicks.set(id, isNowDone)).catch(showWriteFailure);
  return (
    <Card isFlush>
      <CheckRow {...{ text, how, isDone }} onChange={tick} />
    </Card>
  );
});

function Checklist() {
  const styles = usePageStyles();
  return (
    <View style={styles.page}>
      <Header title={t("tools.checklist")} />
      <FlatList
        data={checklistItems(useSelector(selectOffices))}
        renderItem={({ item }) => <Item {...item} />}
        initialNumToRender={9}
        windowSize={3}
        contentContainerStyle={[styles.column, { paddingBottom: PAGE_PADDING }]}
      />
    </View>
  );
}

export function FoundChecklist() {
  return (
    <UnlockGate>
      <Checklist />
    </UnlockGate>
  );
}
