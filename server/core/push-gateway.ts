export interface PushGateway {
  /** Associates a device's push token with a user. */
  register(token: string, userId: string): Promise<void>;
  /** `link` is the cuspday:// link that a tap on the notification opens. */
  send(userId: string, title: string, body: string, link?: string): Promise<void>;
}
