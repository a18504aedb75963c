import { useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useDispatch, useSelector } from "react-redux";
import { Button } from "../components/Button";
import { Card } from "../components/Card";
import { IconLine } from "../components/IconLine";
import { AfterFoundNotice } from "../components/Notices";
import { Page } from "../components/Page";
import { Detail, Heading, Text } from "../components/Text";
import { buyUnlock, fetchPrice } from "../redux/entitlement";
import { selectIsFound } from "../redux/search";
import {
  STORE_UNAVAILABLE,
  useRestore,
  useStoreRequest,
} from "./useStoreRequest";

const FEATURES = {
  forum: "A search post for social media",
  portrait: "An A4 poster with a photo",
  checklist: "A checklist for when your pet is found",
};

function Price() {
  const dispatch = useDispatch();
  const [line, setLine] = useState("Asking the store for the price…");
  useEffect(() => {
    dispatch(fetchPrice()).then((price) =>
      setLine(price ? `${price}, paid once` : STORE_UNAVAILABLE),
    );
  }, [dispatch]);
  return <Text kind="title">{line}</Text>;
}

/** Stands in the place of a paid screen until the purchase completes. */
export function Unlock() {
  const navigation = useNavigation();
  const isFound = useSelector(selectIsFound);
  const purchase = useStoreRequest(buyUnlock);
  const restore = useRestore();
  const [isPending, setPending] = useState(false);

  async function buy() {
    if ((await purchase.run()) === "pending") setPending(true);
  }

  return (
    <Page title="Unlock">
      {isFound && (
        <Card>
          <Text kind="title">Your pet is marked as found</Text>
          <AfterFoundNotice />
        </Card>
      )}
      <Heading>Unlock all features</Heading>
      <Card>
        {Object.entries(FEATURES).map(([icon, feature]) => (
          <IconLine key={icon} icon={icon} kind="body" ink="onSurface">
            {feature}
          </IconLine>
        ))}
      </Card>
      <Price />
      <Detail>
        There is no subscription. The timeline, contact log, guide and phone
        script are always free.
      </Detail>
      {isPending && (
        <IconLine icon="hourglass-top" kind="strong" ink="tertiary">
          This unlocks by itself once the payment is approved.
        </IconLine>
      )}
      <Button
        look="filled"
        label="Buy"
        isBusy={purchase.isBusy}
        onPress={buy}
      />
      <Button
        look="outlined"
        label="Restore purchases"
        isBusy={restore.isBusy}
        onPress={restore.run}
      />
      <Button look="plain" label="Cancel" onPress={() => navigation.goBack()} />
    </Page>
  );
}
