import { type SurveySubmission, surveySubmissionSchema } from '@yamabiko/schema';

import { type Clock, type HttpRequest, type HttpResponse, HttpTransportError } from '@/adapters';

const RESPONSE_STATUSES = { succeed: 200, fail: 503, refuse: 400 };

export class FakeSurveyServer {
  mode: 'succeed' | 'hang' | 'fail' | 'refuse' = 'succeed';
  readonly receivedSubmissions: SurveySubmission[] = [];

  constructor(private readonly clock: Clock) {}

  handleRequest = async ({ url, body, timeoutMs }: HttpRequest): Promise<HttpResponse> => {
    this.receivedSubmissions.push(surveySubmissionSchema.parse(body));
    if (this.mode === 'hang') {
      await new Promise<void>((resolve) => this.clock.scheduleTimeout(resolve, timeoutMs));
      throw new HttpTransportError('timeout', url);
    }
    return {
      status: RESPONSE_STATUSES[this.mode],
      contentType: 'application/json',
      bodyText: '{}',
      isRedirected: false,
    };
  };
}
