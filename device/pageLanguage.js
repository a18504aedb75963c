/** A phone knows the app's language already, from app.config.js. */
export function declareLanguage() {}
