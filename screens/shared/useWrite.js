import { useDispatch } from "react-redux";
import { showWriteFailure } from "../../components/Toasts";

/** Runs a thunk that stores something, and says so if it fails. */
export function useWrite() {
  const dispatch = useDispatch();
  return (thunk) => dispatch(thunk).catch(showWriteFailure);
}
