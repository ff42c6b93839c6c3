import {MAPS_STATIC_API_KEY} from '@env';
import {version} from '../../package.json';

export function createAppConfig() {
  return {version, mapApiKey: MAPS_STATIC_API_KEY || null};
}
