export const APP_ICON_IDS = ['default', 'yellow', 'night', 'bell'] as const;

export type AppIconId = (typeof APP_ICON_IDS)[number];

export interface AppIconSwitcher {
  /** Does nothing when `id` is the current icon. Rejects when the system refuses. */
  readonly setIcon: (id: AppIconId) => Promise<void>;
}

/** Returns the icon to show for the stored `setting`: the default without Plus or for an unknown value. */
export function selectAppIcon(
  setting: string,
  { hasPlus }: { readonly hasPlus: boolean }
): AppIconId {
  return APP_ICON_IDS.find((id) => hasPlus && id === setting) ?? 'default';
}
