import { boardMutations } from './boardMutations';
import { commentMutations } from './commentMutations';
import { dayPlanMutations } from './dayPlanMutations';
import { taskMutations } from './taskMutations';
import { timerMutations } from './timerMutations';

/**
 * @typedef {object} MutationDefinition One kind of offline change.
 * @property {(payload: object) => string} getRecordKey The record that it writes.
 * @property {(payload: object) => string[]} [getDependencyKeys] Records whose queued changes must go first.
 * @property {(snapshot: object, payload: object, mutation: object) => void} apply
 *   Shows the change in a draft. Applying it to a snapshot that already has it must change nothing.
 * @property {(payload: object) => import('axios').AxiosRequestConfig} buildRequest
 * @property {(snapshot: object, record: object, mutation: object) => void} [storeResponse]
 *   Stores the response body, or the `serverRecord` of a conflict.
 * @property {(snapshot: object, payload: object) => void} [removeRecord] Runs when the server answers 404.
 * @property {(snapshot: object, payload: object) => object | undefined} [findRecord]
 *   Finds the record whose `updatedAt` "Apply again" sends.
 * @property {(payload: object) => string[]} [listTypedTexts] The member's text, for "Not saved".
 * @property {boolean} [isAutomatic] The app made it, so it is neither counted nor shown as "Not saved".
 *
 * A payload has `taskId` and `taskTitle`, or `boardName`, unless it is automatic. "Not saved" describes it
 * with the translation `offline:changes.<type>`.
 * A payload with `updatedAt` follows the member's own saved changes.
 */

/** @type {Record<string, MutationDefinition>} */
export const MUTATION_DEFINITIONS = {
  ...boardMutations,
  ...commentMutations,
  ...dayPlanMutations,
  ...taskMutations,
  ...timerMutations,
};
