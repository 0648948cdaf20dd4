export { StartWalkButton } from './components/StartWalkButton';
export { useCurrentWalk } from './hooks/useCurrentWalk';
