import { memo } from "react";
import { useSelector } from "react-redux";
import { CheckRow } from "../../components/CheckRow";
import { ListPage } from "../../components/Page";
import { checklistItems } from "../../helpers/log/foundChecklist";
import { t } from "../../helpers/wording/translate";
import { selectOffices } from "../../redux/followUp";
import { checklistTicks } from "../../redux/ticks";
import { useWrite } from "../shared/useWrite";
import { paidScreen } from "../unlock/paidScreen";

const Item = memo(function Item({ id, text, how }) {
  const write = useWrite();
  const isDone = useSelector((s) => Boolean(checklistTicks.selectMarks(s)[id]));
  const onChange = (isNowDone) => write(checklistTicks.set(id, isNowDone));
  return <CheckRow {...{ text, how, isDone, onChange }} />;
});

export const FoundChecklist = paidScreen(function FoundChecklist() {
  return (
    <ListPage
      title={t("tools.checklist")}
      data={checklistItems(useSelector(selectOffices))}
      renderItem={({ item }) => <Item {...item} />}
      initialNumToRender={9}
    />
  );
});
