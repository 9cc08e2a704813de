import { sendRequest } from '../../../api';

/** @typedef {import('../../../api/schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['SearchResults']>} */
export function searchWorkspace(query) {
  return sendRequest({ url: '/search', params: { query } });
}

/** @returns {Promise<Schemas['Page_SearchHit_']>} */
export function fetchHitPage(kind, query, cursor) {
  return sendRequest({ url: `/search/${kind}`, params: { query, cursor } });
}
