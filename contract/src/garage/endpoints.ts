import { endpoint } from '../endpoint';
import { byId, listOf } from '../values';
import { ownedCar, ownedCarForm } from './records';

export const garageEndpoints = {
  list: endpoint({
    method: 'GET',
    path: '/garage',
    access: 'user',
    summary: 'My cars, newest first',
    reply: listOf(ownedCar),
  }),
  add: endpoint({
    method: 'POST',
    path: '/garage',
    access: 'user',
    summary: 'Add one of my cars',
    body: ownedCarForm,
    reply: ownedCar,
  }),
  edit: endpoint({
    method: 'PATCH',
    path: '/garage/:id',
    access: 'user',
    summary: 'Change one of my cars; an empty VIN or plate clears it',
    params: byId,
    body: ownedCarForm.partial(),
    reply: ownedCar,
  }),
  remove: endpoint({
    method: 'DELETE',
    path: '/garage/:id',
    access: 'user',
    summary: 'Delete one of my cars, unless it has an active sell request or booking',
    params: byId,
    reply: ownedCar,
  }),
};
