/** Holds the screen in landscape and awake. Neither method rejects. */
export interface KioskMode {
  readonly enter: () => Promise<void>;
  /** Releases the orientation and lets the screen sleep again. */
  readonly exit: () => Promise<void>;
}
