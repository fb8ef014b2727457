export type PopupMessage = {
  threadId: number;
  /** Null under App Lock: the window is secure and shows only the `newMessage` label. */
  content: { title: string; text: string; canReply: boolean } | null;
  theme: 'light' | 'dark' | 'system';
};

/** The window over other apps, with Reply, Open and Dismiss. */
export type Popup = {
  /** Does nothing without the overlay permission, or while the user is typing a reply in it. */
  showMessage(message: PopupMessage): Promise<void>;
};
