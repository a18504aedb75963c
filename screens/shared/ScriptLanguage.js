import { useSelector } from "react-redux";
import { ChoiceField } from "../../components/ChoiceField";
import { LANGUAGES, t, wordsIn } from "../../helpers/wording/translate";
import {
  chooseScriptLanguage,
  selectLanguage,
  selectScriptLanguage,
} from "../../redux/locale";
import { useWrite } from "./useWrite";

/** The `language` of what others hear or read, its `words`, and if it `isForeign` to the app. */
export function useScriptLanguage() {
  const language = useSelector(selectScriptLanguage);
  const isForeign = language !== useSelector(selectLanguage);
  return { language, words: wordsIn(language), isForeign };
}

export function ScriptLanguageChoice() {
  const write = useWrite();
  const names = LANGUAGES.map((code) => [code, wordsIn(code)("app.language")]);
  return (
    <ChoiceField
      icon="translate"
      label={t("script.language")}
      options={Object.fromEntries(names)}
      value={useSelector(selectScriptLanguage)}
      onChange={(language) => write(chooseScriptLanguage(language))}
    />
  );
}
