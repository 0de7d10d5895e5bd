/** Browsers have no web view: there the bank always opens in a window of its own. */
export const BankWebView = () => null;
