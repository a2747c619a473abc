import { getTranslator, type Language } from '../../locales/index.js';

/** The stored name of an erased participant. No input schema accepts an empty name. */
export const ERASED_NAME = '';

function serializeNameProperty(name: string): string {
  return `"participantName":${JSON.stringify(name)}`;
}

/** For texts that the server composes, such as notifications and spreadsheets. */
export function getParticipantName(language: Language, storedName: string): string {
  return storedName === ERASED_NAME
    ? getTranslator(language)('privacy.deletedStudent')
    : storedName;
}

/**
 * Translates every erased `participantName` in a response. It works on the serialized text because
 * a `JSON.stringify` replacer would run for each value of each response. Users' text cannot match,
 * since its quotes are escaped.
 */
export function translateErasedNames(language: Language, json: string): string {
  return json.replaceAll(serializeNameProperty(ERASED_NAME), () =>
    serializeNameProperty(getParticipantName(language, ERASED_NAME)),
  );
}
