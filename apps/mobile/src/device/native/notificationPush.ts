import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { InAppPush, type PushMessage } from '../push';

const CHANNEL_ID = 'classes';

export class NotificationPush extends InAppPush {
  constructor(private readonly channelName: () => string) {
    super();
    // Without a handler, nothing is shown while the app is in front.
    Notifications.setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
    });
  }

  override async register(): Promise<boolean> {
    await this.openChannel();
    const current = await Notifications.getPermissionsAsync();
    if (current.granted || !current.canAskAgain) return current.granted;
    return (await Notifications.requestPermissionsAsync()).granted;
  }

  override async deliver(message: PushMessage): Promise<boolean> {
    await super.deliver(message);
    return this.show(message).catch(() => false);
  }

  override dismissAll(): void {
    Notifications.dismissAllNotificationsAsync().catch(() => undefined);
  }

  private async show({ id, title, body }: PushMessage): Promise<boolean> {
    if (!(await Notifications.getPermissionsAsync()).granted) return false;
    await this.openChannel();
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body },
      trigger: Platform.OS === 'android' ? { channelId: CHANNEL_ID } : null,
    });
    return true;
  }

  // Android 13 shows its permission prompt only once a channel exists.
  private async openChannel(): Promise<void> {
    if (Platform.OS !== 'android') return;
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: this.channelName(),
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
}
