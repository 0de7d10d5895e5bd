/**
 * Awaits queries that were started side by side, and so share a round trip. Unlike `Promise.all` it lets all of them
 * end before it throws: a query sent after its transaction had ended would run outside the user's row policy.
 */
export async function together<const Work extends readonly unknown[]>(work: Work) {
  await Promise.allSettled(work);
  return Promise.all(work);
}
