/** The start of the app's deep links; `scheme` in the app config registers it. */
export const LINK_PREFIX = 'gurtok://';
