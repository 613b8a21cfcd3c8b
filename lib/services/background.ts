export interface ProgressNotice {
  title: string;
  detail: string;
  /** 0 to 1. */
  progress: number;
}

/** Keeps downloads going while the screen is off. */
export interface Background {
  /** Keeps the app running behind a progress notification, where the system allows it. Null ends that. */
  keepAlive(notice: ProgressNotice | null): void;
  /** True while the system may suspend the app, so that only `background` transfers go on. */
  isSuspending(): boolean;
  /** Calls back when `isSuspending` may have changed. */
  subscribe(onChange: () => void): () => void;
}
