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
