import { useDispatch, useSelector } from "react-redux";
import { Button } from "../../components/Button";
import { AfterFoundNotice } from "../../components/Notices";
import { Text } from "../../components/Text";
import { showWriteFailure } from "../../components/Toasts";
import { formatMoment } from "../../helpers/days";
import { selectFoundAt, setFound } from "../../redux/search";
import { ContactedCard } from "./ContactedCard";
import { Hero, HERO_INK } from "./Hero";

export function Found() {
  const dispatch = useDispatch();
  const foundAt = useSelector(selectFoundAt);
  return (
    <>
      <Hero
        title="Found"
        aside={
          <Text kind="detail" ink={HERO_INK}>
            {formatMoment(foundAt)}
          </Text>
        }
      />
      <AfterFoundNotice />
      <ContactedCard />
      <Button
        look="outlined"
        icon="undo"
        label="Still searching"
        onPress={() => dispatch(setFound(false)).catch(showWriteFailure)}
      />
    </>
  );
}
