import checklist from "../../content/checklist.json";
import { joinParts } from "../wording/format";
import { itemWording, t } from "../wording/translate";
import { kindTitle, referencesLine } from "./logWording";

const bundledItem = (id) => ({ id, ...itemWording(`checklist.${id}`) });

function officeItem(office) {
  const { id, officeType, name, phone } = office;
  const details = [
    name && kindTitle(officeType),
    phone,
    referencesLine(office),
  ];
  return {
    id: `tell-${id}`,
    text: name ? t("checklist.tell", { name }) : t(`kinds.${officeType}.tell`),
    how: joinParts(details) || t("checklist.whyTell"),
  };
}

/** The found checklist, with an item for each office that was contacted. */
export const checklistItems = (offices) => [
  ...checklist.care.map(bundledItem),
  ...offices.filter(({ calls }) => calls.length > 0).map(officeItem),
  ...checklist.afterwards.map(bundledItem),
];
