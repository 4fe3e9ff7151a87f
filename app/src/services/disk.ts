/** Text by key. The sign-in is kept in one of these, apart from everything else. */
export interface TextStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** The part of AsyncStorage that the tablet uses. */
export interface Disk extends TextStore {
  getAllKeys(): Promise<readonly string[]>;
}

/** The two places for what the tablet must not lose. */
export interface Copies {
  /** A write that has resolved here survives the app being killed. */
  durable: Disk;
  /** Stands in if the durable copy is lost or damaged. It may lag behind, or be emptied by the device. */
  spare: Disk;
}
