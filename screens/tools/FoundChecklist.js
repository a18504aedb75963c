import { useDispatch, useSelector } from "react-redux";
import { Card } from "../../components/Card";
import { CheckRow } from "../../components/CheckRow";
import { Page } from "../../components/Page";
import { showWriteFailure } from "../../components/Toasts";
import checklist from "../../content/checklist.json";
import officeKinds from "../../content/offices.json";
import { joinParts } from "../../helpers/wording";
import { OFFICE_TYPES, selectKind } from "../../redux/contacts";
import { checklistTicks } from "../../redux/ticks";
import { Paid } from "./Paid";

function Item({ id, text, how }) {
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
}

function OfficeItem({ officeType }) {
  const { offices } = useSelector((state) => selectKind(state, officeType));
  if (offices.length === 0) return null;
  const lines = offices.map(({ name, phone, referenceNo }) =>
    joinParts([name, phone, referenceNo && `reference ${referenceNo}`]),
  );
  return (
    <Item
      id={`tell-${officeType}`}
      text={`Tell the ${officeKinds[officeType].title.toLowerCase()}`}
      how={joinParts(lines, "\n") || "They can then close your report."}
    />
  );
}

const itemsOf = (items) =>
  items.map((item) => <Item key={item.id} {...item} />);

export function FoundChecklist() {
  return (
    <Paid>
      <Page title="Found checklist">
        {itemsOf(checklist.care)}
        {OFFICE_TYPES.map((officeType) => (
          <OfficeItem key={officeType} officeType={officeType} />
        ))}
        {itemsOf(checklist.afterwards)}
      </Page>
    </Paid>
  );
}
