import { InAppPush, type PushMessage } from '../push';

/** The local version: `deliver` fires any notification that a script wants, and `shown` is the tray. */
export class ScriptedPush extends InAppPush {
  allowed = true;
  registered = false;
  shown: PushMessage[] = [];

  override async register(): Promise<boolean> {
    this.registered = true;
    return this.allowed;
  }

  override async deliver(message: PushMessage): Promise<boolean> {
    await super.deliver(message);
    if (this.allowed) this.shown.push(message);
    return this.allowed;
  }

  override dismissAll(): void {
    this.shown = [];
  }
}
