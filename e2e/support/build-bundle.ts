import { PREVIEW_URL } from './environment';

/** Requests the app's bundle once, so that no test's timeout includes Metro's first build. */
export default async function buildBundle(): Promise<void> {
  const html = await (await fetch(PREVIEW_URL)).text();
  const bundlePath = /<script src="([^"]+)"/.exec(html)?.[1];
  if (!bundlePath) {
    throw new Error(`The page at ${PREVIEW_URL} has no script: ${html}`);
  }
  const response = await fetch(new URL(bundlePath, PREVIEW_URL));
  const body = await response.text();
  if (!response.ok) {
    throw new Error(`Metro answered ${response.status}: ${body}`);
  }
}
