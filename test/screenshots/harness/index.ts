export { expect } from '../../browser/fixtures';
export { defineScenario } from './defineScenario';
export type { ScenarioContext } from './defineScenario';
