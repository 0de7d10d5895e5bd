/** A phone runs the app in one window. */
export const onChangeInOtherWindow =
  (_key: string, _listener: () => void): (() => void) =>
  () => {};
