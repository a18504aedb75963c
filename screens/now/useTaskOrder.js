import { useState } from "react";
import { useSelector } from "react-redux";
import { selectTasks } from "../../redux/tasks";
import { useOnReturn } from "../shared/useOnReturn";

const idsOf = (rows) => rows.map(({ task }) => task.id);

/**
 * Now's `rows`, as the `open` ones and those that have `sunk`. The order changes
 * only when Now is opened, so nothing moves under a finger.
 */
export function useTaskOrder() {
  const rows = useSelector(selectTasks);
  const [rowsOnOpening, setRowsOnOpening] = useState(rows);
  useOnReturn(() => setRowsOnOpening(null));
  // Taken while drawing, by when the clock has caught up with the return.
  if (!rowsOnOpening) setRowsOnOpening(rows);
  const held = rowsOnOpening ?? rows;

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
