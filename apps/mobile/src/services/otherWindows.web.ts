/** Tells when another tab or a popup writes or removes a stored value, until the returned function is called. */
export function onChangeInOtherWindow(key: string, listener: () => void): () => void {
  // A user's own keys have a prefix.
  const filter = (event: StorageEvent) => event.key?.split('/').at(-1) === key && listener();
  window.addEventListener('storage', filter);
  return () => window.removeEventListener('storage', filter);
}
