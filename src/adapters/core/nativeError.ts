/** Returns the code with which a native module rejected a call. */
export function getNativeErrorCode(error: unknown): string | undefined {
  return (error as { code?: string }).code;
}
