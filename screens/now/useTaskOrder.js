import { useSelector } from "react-redux";
import { selectTasks } from "../../redux/tasks";
import { useAsOnOpening } from "./useAsOnOpening";

const idsOf = (rows) => rows.map(({ task }) => task.id);

/** Now's `rows`, as the `open` ones and those that have `sunk`, in their order on opening. */
export function useTaskOrder() {
  const rows = useSelector(selectTasks);
  const held = useAsOnOpening(rows);

  // A task that joins meanwhile goes last.
  const order = idsOf([...held, ...rows]);
  const sunkIds = idsOf(held.filter(({ isDone }) => isDone));
  const place = ({ task }) => order.indexOf(task.id);
  const isSunk = ({ task }) => sunkIds.includes(task.id);
  const ordered = [...rows].sort((a, b) => place(a) - place(b));
  return {
    rows,
    open: ordered.filter((row) => !isSunk(row)),
    sunk: ordered.filter(isSunk),
  };
}
