/**
 * Runs code that may load a library, and lets a failure to load be caught. Metro would hand it
 * to the global handler as fatal, past every `catch`. Libraries load their own parts lazily too,
 * so `run` must go as far as the native module.
 */
export function catchable<T>(run: () => T): T {
  const handler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler(error => {
    throw error;
  });
  try {
    return run();
  } finally {
    ErrorUtils.setGlobalHandler(handler);
  }
}
