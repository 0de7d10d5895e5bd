/** Runs `work` once for each key. A statement repeats its texts and merchants thousands of times. */
export function onceBy<Input, Result extends object | string>(
  keyOf: (input: Input) => string | number,
  work: (input: Input) => Result,
): (input: Input) => Result {
  const results = new Map<string | number, Result>();
  return (input) => {
    const key = keyOf(input);
    let result = results.get(key);
    if (result === undefined) results.set(key, (result = work(input)));
    return result;
  };
}
