type Results<Work> = { -readonly [At in keyof Work]: Awaited<Work[At]> };

/**
 * Awaits queries that were started side by side, and so share a round trip. Unlike `Promise.all` it lets all of them
 * end before it throws: a query sent after its transaction had ended would run outside the user's row policy.
 */
export async function together<const Work extends readonly unknown[]>(work: Work): Promise<Results<Work>> {
  const results = (await Promise.allSettled(work)).map((outcome) => {
    if (outcome.status === 'rejected') throw outcome.reason;
    return outcome.value;
  });
  return results as Results<Work>;
}
