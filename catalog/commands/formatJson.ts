export function formatJson(value: unknown): string {
  return `${JSON.stringify(value)}\n`;
}
