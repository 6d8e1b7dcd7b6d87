// Android answers a call for the share sheet or the settings just before it shows them.
const TIME_TO_APPEAR = 2000;

let latest = {until: 0};

/** Marks a call that may put one of the system's screens in front of the app. */
export async function asPrompt<T>(show: () => Promise<T>): Promise<T> {
  const prompt = (latest = {until: Infinity});
  try {
    return await show();
  } finally {
    prompt.until = Date.now() + TIME_TO_APPEAR;
  }
}

export const currentPrompt = (): object | null =>
  Date.now() < latest.until ? latest : null;
