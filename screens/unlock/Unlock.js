import { useNavigation } from "@react-navigation/native";
import { useCallback, useEffect, useState } from "react";
import { useDispatch, useSelector } from "react-redux";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { Note } from "../../components/Note";
import { Page } from "../../components/Page";
import { Detail, Heading, Text } from "../../components/Text";
import { t } from "../../helpers/wording/translate";
import {
  buyUnlock,
  fetchPrice,
  selectWasPending,
} from "../../redux/entitlement";
import { selectIsFound } from "../../redux/search";
import { useOnReturn } from "../shared/useOnReturn";
import { useBillingRequest, useRestore } from "./useBillingRequest";

const FEATURE_ICONS = {
  post: "forum",
  poster: "portrait",
  checklist: "checklist",
};

/** Asked again on each return and after each request: the store may be back. */
function Price({ isStoreBusy }) {
  const dispatch = useDispatch();
  const [price, setPrice] = useState(undefined);
  const ask = useCallback(() => {
    dispatch(fetchPrice()).then(setPrice);
  }, [dispatch]);
  useEffect(() => {
    if (!isStoreBusy) ask();
  }, [ask, isStoreBusy]);
  useOnReturn(ask);
  const noPrice = price === null ? "billing.unavailable" : "unlock.asking";
  return (
    <Text variant="title">
      {price ? t("unlock.price", { price }) : t(noPrice)}
    </Text>
  );
}

/** Stands in the place of a paid screen until the purchase completes. */
export function Unlock() {
  const navigation = useNavigation();
  const isFound = useSelector(selectIsFound);
  const purchase = useBillingRequest(buyUnlock);
  const restore = useRestore();
  const isPending = useSelector(selectWasPending);

  return (
    <Page title={t("unlock.title")}>
      {isFound && (
        <Card>
          <Text variant="title">{t("unlock.markedFound")}</Text>
          <Text>{t("notices.afterFound")}</Text>
          <Text>{t("contacts.tellEach")}</Text>
        </Card>
      )}
      <Heading>{t("unlock.heading")}</Heading>
      <Card>
        {Object.entries(FEATURE_ICONS).map(([feature, icon]) => (
          <Note
            key={icon}
            icon={icon}
            tone="body"
            text={t(`unlock.features.${feature}`)}
          />
        ))}
      </Card>
      <Price isStoreBusy={purchase.isBusy || restore.isBusy} />
      <Detail>{t("unlock.terms")}</Detail>
      {isPending && (
        <Card>
          <Note
            icon="hourglass-top"
            tone="warning"
            text={t("billing.pending")}
          />
          <Detail>{t("unlock.unlocksItself")}</Detail>
        </Card>
      )}
      <Button
        look="filled"
        label={t("unlock.buy")}
        isBusy={purchase.isBusy}
        onPress={purchase.run}
      />
      <Button
        look="outlined"
        label={t("billing.restore")}
        isBusy={restore.isBusy}
        onPress={restore.run}
      />
      <Button
        look="plain"
        label={t("common.cancel")}
        onPress={navigation.goBack}
      />
    </Page>
  );
}
