import { endpoint } from '../endpoint';
import { byId, listOf } from '../values';
import { savedSearch, searchForm } from './records';

export const searchEndpoints = {
  list: endpoint({
    method: 'GET',
    path: '/saved-searches',
    access: 'user',
    summary: 'My saved searches, newest first',
    reply: listOf(savedSearch),
  }),
  save: endpoint({
    method: 'POST',
    path: '/saved-searches',
    access: 'user',
    summary: 'Save a search. Saving the same filters again updates the one that has them.',
    body: searchForm,
    reply: savedSearch,
  }),
  switchAlerts: endpoint({
    method: 'PATCH',
    path: '/saved-searches/:id',
    access: 'user',
    summary: "Switch a search's alerts on or off",
    params: byId,
    body: savedSearch.pick({ alertsOn: true }),
    reply: savedSearch,
  }),
  remove: endpoint({
    method: 'DELETE',
    path: '/saved-searches/:id',
    access: 'user',
    summary: 'Delete a saved search',
    params: byId,
  }),
};
