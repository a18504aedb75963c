import { useNavigation } from "@react-navigation/native";
import { useDispatch, useSelector } from "react-redux";
import { Button } from "../../components/Button";
import { MenuRow } from "../../components/MenuRow";
import { AfterFoundNotice } from "../../components/Notices";
import { Text } from "../../components/Text";
import { showWriteFailure } from "../../components/Toasts";
import { formatMoment } from "../../helpers/days";
import { selectIsUnlocked } from "../../redux/entitlement";
import { selectFoundAt, setFound } from "../../redux/search";
import { ContactedCard } from "./ContactedCard";
import { Hero, HERO_INK } from "./Hero";

export function Found() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const isUnlocked = useSelector(selectIsUnlocked);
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
      <MenuRow
        icon="checklist"
        label="Found checklist"
        isLocked={!isUnlocked}
        onPress={() => navigation.navigate("FoundChecklist")}
      />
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
