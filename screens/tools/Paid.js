import { useNavigation } from "@react-navigation/native";
import { useSelector } from "react-redux";
import { Button } from "../../components/Button";
import { Page } from "../../components/Page";
import { Text } from "../../components/Text";
import { selectIsUnlocked } from "../../redux/entitlement";
import { selectHasCase } from "../../redux/search";
import { Unlock } from "../Unlock";

/** Shows a paid screen only with the unlock, and a search to fill it from. */
export function Paid({ children }) {
  const navigation = useNavigation();
  const isUnlocked = useSelector(selectIsUnlocked);
  const hasCase = useSelector(selectHasCase);
  if (!isUnlocked) return <Unlock />;
  if (hasCase) return children;
  return (
    <Page title="Unlocked">
      <Text>First, say when your pet went missing.</Text>
      <Button
        look="filled"
        label="Start"
        onPress={() => navigation.navigate("Setup")}
      />
    </Page>
  );
}
