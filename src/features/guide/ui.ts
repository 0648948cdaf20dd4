export { GuideListScreen } from './screens/GuideListScreen';
