export { QuestionnaireScreen } from './screens/QuestionnaireScreen';
