import { useNavigation } from "@react-navigation/native";
import { Fragment } from "react";
import { useSelector } from "react-redux";
import { Button } from "../../components/Button";
import { Detail, Text } from "../../components/Text";
import { Touch } from "../../components/Touch";
import { Wrap } from "../../components/Wrap";
import {
  extraSentences,
  NOT_ENTERED,
  scriptSentences,
  scriptText,
} from "../../helpers/script";
import { selectMissingAt, selectPet } from "../../redux/search";
import { copyWithToast } from "../copyWithToast";

function Lines({ sentences, kind }) {
  const pieces = sentences.join("\n").split(NOT_ENTERED);
  return (
    <Text kind={kind}>
      {pieces.map((piece, index) => (
        <Fragment key={index}>
          {index > 0 && (
            <Text kind={kind} ink="onSurfaceFaint">
              {NOT_ENTERED}
            </Text>
          )}
          {piece}
        </Fragment>
      ))}
    </Text>
  );
}

/** The phone script, on its own screen and inside the contact editor. */
export function Script() {
  const navigation = useNavigation();
  const pet = useSelector(selectPet);
  const missingAt = useSelector(selectMissingAt);
  const copy = () => copyWithToast(scriptText(pet, missingAt));
  return (
    <>
      <Touch accessibilityHint="Long press to copy" onLongPress={copy}>
        <Lines
          kind="title"
          sentences={scriptSentences(pet, missingAt, NOT_ENTERED)}
        />
      </Touch>
      <Detail>They may also ask</Detail>
      <Lines kind="body" sentences={extraSentences(pet)} />
      <Wrap>
        <Button icon="content-copy" label="Copy" onPress={copy} />
        <Button
          look="outlined"
          icon="edit"
          label="Edit details"
          onPress={() => navigation.navigate("PetProfile")}
        />
      </Wrap>
    </>
  );
}
