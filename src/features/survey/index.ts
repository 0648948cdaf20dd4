export { createSurveyService } from './services/surveyService';
export type { SurveyService } from './services/surveyService';
