import { sendRequest } from './client';

/**
 * @param {import('./schema').components['schemas']['DeviceCreate']} device
 * @returns {Promise<import('./schema').components['schemas']['DeviceRead']>}
 */
export function registerDevice(device) {
  return sendRequest({ method: 'POST', url: '/devices', data: device });
}
