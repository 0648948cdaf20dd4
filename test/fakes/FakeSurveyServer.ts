import { type SurveySubmission, surveySubmissionSchema } from '@yamabiko/schema';

import { type Clock, type HttpRequest, type HttpResponse, HttpTransportError } from '@/adapters';

const RESPONSE_FIELDS = {
  succeed: { status: 200 },
  fail: { status: 503 },
  refuse: { status: 400 },
  portalPage: { status: 200, contentType: 'text/html; charset=utf-8', bodyText: '<html></html>' },
  portalRedirect: { status: 200, isRedirected: true },
};

export class FakeSurveyServer {
  /** `hang` stores the submission and never answers. A `portal…` mode is a captive portal. */
  mode: keyof typeof RESPONSE_FIELDS | 'hang' = 'succeed';
  /** The body of every request, in any mode. */
  readonly receivedSubmissions: SurveySubmission[] = [];
  readonly storedIds = new Set<string>();

  constructor(private readonly clock: Clock) {}

  handleRequest = async ({ url, body, timeoutMs }: HttpRequest): Promise<HttpResponse> => {
    const submission = surveySubmissionSchema.parse(body);
    this.receivedSubmissions.push(submission);
    if (this.mode === 'succeed' || this.mode === 'hang') this.storedIds.add(submission.id);
    if (this.mode === 'hang') {
      await new Promise<void>((resolve) => this.clock.scheduleTimeout(resolve, timeoutMs));
      throw new HttpTransportError('timeout', url);
    }
    return {
      contentType: 'application/json',
      bodyText: '{}',
      isRedirected: false,
      ...RESPONSE_FIELDS[this.mode],
    };
  };
}
