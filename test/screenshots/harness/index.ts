export { expect } from '../../browser/fixtures';
export { defineScenario, test } from './defineScenario';
export type { ScenarioContext } from './defineScenario';
export type { StateInspector } from './stateInspector';
