import { useSelector } from "react-redux";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { CheckRow } from "../../components/CheckRow";
import { Text } from "../../components/Text";
import { t } from "../../helpers/language";
import { stageLabel } from "../../helpers/stages";
import { taskWording } from "../../helpers/tasks";
import { selectSpecies, selectTasks } from "../../redux/tasks";

/** Another stage's tasks, to read and not to tick. */
export function StagePreview({ stage, current, onClose }) {
  const species = useSelector(selectSpecies);
  const rows = useSelector((state) => selectTasks(state, stage));
  return (
    <>
      <Text variant="section" aria-live="polite">
        {stageLabel(stage, current)}
      </Text>
      <Button icon="undo" label={t("now.backToCurrent")} onPress={onClose} />
      {rows.map(({ task, isDone }) => (
        <Card key={task.id} isFlush>
          <CheckRow {...taskWording(task, species)} isDone={isDone} />
        </Card>
      ))}
    </>
  );
}
