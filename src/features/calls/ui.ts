export { CallPlayerCard } from './components/CallPlayerCard';
