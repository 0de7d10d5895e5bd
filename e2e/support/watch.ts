import type { BrowserContext, Request } from '@playwright/test';

const REPORT_CSP = `addEventListener('securitypolicyviolation', (event) =>
  reportError(new Error('CSP violation: ' + event.violatedDirective + ' ' + event.blockedURI)))`;

const HARMLESS = [
  // Chromium's own line for a refused or cut call, which many tests cause on purpose.
  'Failed to load resource',
  // react-native-modal asks for Android's back button on every platform.
  'BackHandler is not supported on web',
];

/** What a test's browsers did. Any problem left in it fails the test. */
export class Watch {
  readonly requests: Request[] = [];
  readonly problems: string[] = [];

  constructor(private readonly allowedOrigins: ReadonlySet<string>) {}

  async follow(context: BrowserContext) {
    await context.addInitScript(REPORT_CSP);
    context.on('weberror', (failure) => this.problems.push(`Page error: ${failure.error().message}`));
    // A screen that crashes inside an error boundary shows up only here.
    context.on('console', (message) => {
      if (message.type() === 'error' && !HARMLESS.some((start) => message.text().startsWith(start)))
        this.problems.push(`Console error: ${message.text()}`);
    });
    context.on('request', (request) => {
      this.requests.push(request);
      const { origin } = new URL(request.url());
      if (!this.allowedOrigins.has(origin)) this.problems.push(`Request to ${origin}`);
    });
  }
}
