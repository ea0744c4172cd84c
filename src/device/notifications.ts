import type { MemberNotification } from '@bunting/core';

/** What a tap opens: the subject of one notification, or without one, that board's list of them. */
export interface BannerTarget {
  orgId: string;
  notification?: MemberNotification;
}

export interface Banner {
  title: string;
  body: string;
  target: BannerTarget;
}

export interface LocalNotifications {
  /** Asks for permission the first time. Resolves to false where the system shows nothing. */
  show(banner: Banner): Promise<boolean>;
  /** Whether the person has turned Bunting's banners off in the system. */
  areBlocked(): Promise<boolean>;
  /** Also reports the tap that started the app. Listens until the returned function is called. */
  onTap(listener: (target: BannerTarget) => void): () => void;
  dismissAll(): Promise<void>;
}
