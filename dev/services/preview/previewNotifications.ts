import type { LocalNotifications } from '../../../src/services/localNotifications';
import type { PushGateway } from '../../../src/services/pushGateway';
import type { PushMessage } from '../../../src/services/pushMessage';
import { createEmitter } from '../emitter';
import { createPreviewPermission } from './permissions';
import { createRecorder } from './recorder';

const TOKEN_KEY = 'deviceToken';
const messages = createEmitter<PushMessage>();
export const notificationTaps = createEmitter<PushMessage>();

export const previewPushGateway: PushGateway = {
  getToken: () => Promise.resolve(localStorage.getItem(TOKEN_KEY)),
  register(token) {
    localStorage.setItem(TOKEN_KEY, token);
    return createRecorder('pushGateway.register')(token);
  },
  unregister: createRecorder('pushGateway.unregister'),
  onMessage: messages.subscribe,
};

export const previewLocalNotifications: LocalNotifications = {
  ...createPreviewPermission('notifications'),
  show(message) {
    messages.emit(message);
    return createRecorder('localNotifications.show')(message);
  },
  schedule: createRecorder('localNotifications.schedule'),
  cancel: createRecorder('localNotifications.cancel'),
  onTap: notificationTaps.subscribe,
};
