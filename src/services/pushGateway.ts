import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Notifications from 'expo-notifications';

import { toPushMessage, type PushMessage } from './pushMessage';

/** With no push vendor, the token is a random installation id and messages are shown locally. */
export interface PushGateway {
  /** The token that this installation last registered, also after `unregister`. */
  getToken(): Promise<string | null>;
  /** Starts to present messages, also while the app is in the foreground. */
  register(token: string): Promise<void>;
  /** Stops presenting messages and removes the scheduled and the delivered ones. */
  unregister(): Promise<void>;
  /** Calls `handler` when a message is presented in the foreground. Returns the unsubscriber. */
  onMessage(handler: (message: PushMessage) => void): () => void;
}

const TOKEN_KEY = 'deviceToken';

const FOREGROUND_BEHAVIOR: Notifications.NotificationBehavior = {
  shouldShowBanner: true,
  shouldShowList: true,
  // Android shows no banner for a silent notification.
  shouldPlaySound: true,
  shouldSetBadge: false,
};

export const expoPushGateway: PushGateway = {
  getToken: () => AsyncStorage.getItem(TOKEN_KEY),

  async register(token) {
    Notifications.setNotificationHandler({
      handleNotification: () => Promise.resolve(FOREGROUND_BEHAVIOR),
    });
    await AsyncStorage.setItem(TOKEN_KEY, token);
  },

  async unregister() {
    Notifications.setNotificationHandler(null);
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },

  onMessage(handler) {
    const subscription = Notifications.addNotificationReceivedListener(({ request }) =>
      handler(toPushMessage(request)),
    );
    return () => subscription.remove();
  },
};
