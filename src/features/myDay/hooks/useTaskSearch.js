import { useEffect } from 'react';
import { useDispatch } from 'react-redux';

import { sendRequest } from '../../../api';
import { fetchIntoSnapshot, storeRecord } from '../../../sync';

/** @returns {Promise<import('../../../api/schema').components['schemas']['Page_TaskRead_']>} */
const searchOpenTasks = (query) =>
  sendRequest({ url: '/tasks', params: { query: query || undefined, isDone: false } });

/** Adds the server's matches for `query` to the cached tasks, which are what the screen searches. */
export function useTaskSearch(query) {
  const dispatch = useDispatch();

  useEffect(() => {
    const storeTasks = (snapshot, page) => page.items.forEach((task) => storeRecord(snapshot.tasks, task));
    dispatch(fetchIntoSnapshot('taskSearch', () => searchOpenTasks(query), storeTasks));
  }, [query, dispatch]);
}
