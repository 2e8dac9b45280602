/** Controls the screen's orientation and sleep. No method rejects. */
export interface KioskMode {
  /** Holds the screen in landscape and awake. */
  readonly enter: () => Promise<void>;
  /** Applies the default orientation and lets the screen sleep again. */
  readonly exit: () => Promise<void>;
  /** Locks a phone to portrait and lets a tablet rotate. */
  readonly applyDefaultOrientation: () => Promise<void>;
}
