// The two functions that the app uses. The package's own entry points bring all
// of it, so these come by path; the phone tests run through this file too.
import metadata from "libphonenumber-js/metadata.min.json";
import find from "../../node_modules/libphonenumber-js/es6-modern/findPhoneNumbersInText";
import parse from "../../node_modules/libphonenumber-js/es6-modern/parsePhoneNumber";

export const findPhoneNumbersInText = (text, region) =>
  find(text, region, metadata);

export const parsePhoneNumberFromString = (text, region) =>
  parse(text, region, metadata);
