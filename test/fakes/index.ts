export { flushPromises } from './FakeClock';
export { FakeDevice } from './FakeDevice';
