const BYTES_IN_KILOBYTE = 1000;

/** Formats as "412 kB" or "1.3 MB". */
export function formatSize(sizeBytes: number, language: string): string {
  const kilobytes = Math.ceil(sizeBytes / BYTES_IN_KILOBYTE);
  if (kilobytes < 1000) return `${kilobytes}\u00A0kB`;
  return `${(kilobytes / 1000).toLocaleString(language, { maximumFractionDigits: 1 })}\u00A0MB`;
}
