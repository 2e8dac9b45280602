/** Saxony has over 10,000 stops; the demo network has a few hundred. */
const MIN_RELEASE_STOP_COUNT = 2000;

export interface BuildInputs {
  readonly apiUrl: string | undefined;
  readonly androidMapKey: string | undefined;
  readonly iosMapKey: string | undefined;
  readonly stopCount: number;
}

/** Lists what keeps `inputs` from a release build, one message for each cause. */
export function findReleaseProblems(inputs: BuildInputs): string[] {
  const problems: string[] = [];
  if (!inputs.apiUrl) {
    problems.push('EXPO_PUBLIC_API_URL is not set');
  } else if (!inputs.apiUrl.startsWith('https://')) {
    problems.push(
      `EXPO_PUBLIC_API_URL must start with https://, got "${inputs.apiUrl}"`
    );
  }
  if (!inputs.androidMapKey) {
    problems.push('GOOGLE_MAPS_ANDROID_API_KEY is not set');
  }
  if (!inputs.iosMapKey) {
    problems.push('GOOGLE_MAPS_IOS_API_KEY is not set');
  }
  if (inputs.stopCount < MIN_RELEASE_STOP_COUNT) {
    problems.push(
      `assets/stop-index.json has ${inputs.stopCount} stops, expected at least ${MIN_RELEASE_STOP_COUNT}: ` +
        'it is empty or from the demo network; write it with "bimmel-server export-stops" from the real feed'
    );
  }
  return problems;
}
