import { useDispatch, useSelector } from "react-redux";
import { Choices } from "../../components/ChoiceField";
import { showWriteFailure } from "../../components/Toasts";
import { LANGUAGES, t, wordsIn } from "../../helpers/language";
import { chooseScriptLanguage, selectScriptLanguage } from "../../redux/locale";

/** The `language` of what others hear or read, and its `words`. */
export function useScriptLanguage() {
  const language = useSelector(selectScriptLanguage);
  return { language, words: wordsIn(language) };
}

export function ScriptLanguageChoice() {
  const dispatch = useDispatch();
  const names = LANGUAGES.map((code) => [code, wordsIn(code)("app.language")]);
  return (
    <Choices
      label={t("script.language")}
      options={Object.fromEntries(names)}
      value={useSelector(selectScriptLanguage)}
      onChange={(language) =>
        dispatch(chooseScriptLanguage(language)).catch(showWriteFailure)
      }
    />
  );
}
