const STORE_TIMEOUT_MS = 30_000;

/** Stops waiting for the store. Never for a step where a person pays or signs in. */
export function withinTimeout<T>(reply: Promise<T>): Promise<T> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error('The store did not reply')), STORE_TIMEOUT_MS);
    reply.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
