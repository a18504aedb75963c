// A language is a folder like en/ and a line here. The first is the fallback.
// CommonJS, because app.config.js reads it too.
module.exports = {
  en: () => require("./en"),
  ja: () => require("./ja"),
};
