import { useSelector } from "react-redux";
import { Button } from "../../components/Button";
import { CheckRow } from "../../components/CheckRow";
import { Text } from "../../components/Text";
import { stageLabel } from "../../helpers/timeline/stages";
import { taskWording } from "../../helpers/timeline/taskWording";
import { t } from "../../helpers/wording/translate";
import { selectToday } from "../../redux/clock";
import { selectPreview } from "../../redux/tasks";

/** Another stage's tasks, to read and not to tick. */
export function StagePreview({ stage, current, onClose }) {
  const today = useSelector(selectToday);
  const rows = useSelector((state) => selectPreview(state, stage));
  return (
    <>
      <Text variant="section" aria-live="polite">
        {stageLabel(stage, current)}
      </Text>
      <Button icon="undo" label={t("now.backToCurrent")} onPress={onClose} />
      {rows.map((row) => (
        <CheckRow
          key={row.task.id}
          {...taskWording(row, today)}
          isDone={row.isTicked}
        />
      ))}
    </>
  );
}
