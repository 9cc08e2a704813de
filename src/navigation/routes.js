import * as manifests from './features';

/**
 * @typedef {object} FeatureManifest What a feature adds to the shell. Every field is optional.
 * @property {number} [order] Its position among the tabs, drawer sections and slots.
 * @property {Entry} [tab] A tab.
 * @property {Entry[]} [sections] Drawer items.
 * @property {Record<string, Function>} [screens] Screens that are pushed inside a tab, keeping the tab bar.
 * @property {Record<string, Function>} [fullScreens] Screens that cover the tab bar, such as forms.
 * @property {Record<string, Function>} [signedOutScreens] Screens beside Sign-in.
 * @property {Record<string, Function>} [slots] Components for `FeatureSlot`s, by slot name.
 *
 * @typedef {object} Entry
 * @property {string} name The route name of `screen`.
 * @property {Function} screen
 * @property {string} labelKey
 * @property {Function} icon
 * @property {Function} [Badge]
 * @property {string} [tone] Sections only.
 * @property {'company' | 'tools'} [group] Sections only.
 * @property {'manager' | 'admin'} [minimumRole] Sections only.
 */

const DEFAULT_ORDER = 50;

/** @type {FeatureManifest[]} */
export const FEATURES = Object.values(manifests).sort(
  (first, second) => (first.order ?? DEFAULT_ORDER) - (second.order ?? DEFAULT_ORDER),
);

const mergeScreens = (field) => Object.assign({}, ...FEATURES.map((feature) => feature[field]));

export const TABS = FEATURES.flatMap((feature) => feature.tab ?? []);
export const SECTIONS = FEATURES.flatMap((feature) => feature.sections ?? []);
export const TAB_SCREENS = mergeScreens('screens');
export const SIGNED_OUT_SCREENS = mergeScreens('signedOutScreens');

/** The root stack has the tabs' detail screens too, so that any screen can open any other by name. */
export const ROOT_SCREENS = {
  ...Object.fromEntries(SECTIONS.map(({ name, screen }) => [name, screen])),
  ...TAB_SCREENS,
  ...mergeScreens('fullScreens'),
};
