import { fireEvent, screen } from '@testing-library/react-native';

import { buildSurveyItem, FIXED_PACK_CONTENT } from '../../../../dev/pack-server';
import { FakeDevice } from '../../../../test/fakes';
import { performAction, pressControl, renderApp } from '../../../../test/renderApp';

const COMMENT_PLACEHOLDER = 'Please leave out names and contact details';

afterEach(() => jest.restoreAllMocks());

async function openQuestionnaire(services) {
  await renderApp(services);
  await pressControl(/^Questionnaire, /);
  return services;
}

async function restartApp(device) {
  screen.unmount();
  return openQuestionnaire(await device.launchApp());
}

function typeComment(text) {
  const field = screen.getByPlaceholderText(COMMENT_PLACEHOLDER);
  return performAction(() => fireEvent.changeText(field, text));
}

async function installItems(device, services, survey) {
  await device.packServer.publishPack({ version: 2, content: { ...FIXED_PACK_CONTENT, survey } });
  await performAction(services.contentPack.downloadPack);
}

test('a blocked submit gives the reason for each invalid item until it is corrected', async () => {
  const device = new FakeDevice();
  await openQuestionnaire(await device.completeSetup());
  await pressControl('Walking');
  await pressControl('Clear: How would you rate your visit?');
  await typeComment('あ'.repeat(1001));

  await pressControl('Submit');
  expect(screen.getAllByText('An answer is required')).toHaveLength(2);
  expect(screen.getByText('Use at most 1,000 characters')).toBeOnTheScreen();
  expect(device.surveyServer.receivedSubmissions).toEqual([]);

  await pressControl('5 out of 5');
  expect(screen.getAllByText('An answer is required')).toHaveLength(1);
});

test('a draft survives leaving the screen and a restart, and ends with the submit', async () => {
  const device = new FakeDevice();
  await openQuestionnaire(await device.completeSetup());
  await typeComment('A kingfisher!');
  await pressControl('Clear: How often have you visited this park?');

  await pressControl('Back');
  await pressControl(/^Questionnaire, /);
  expect(screen.getByDisplayValue('A kingfisher!')).toBeOnTheScreen();

  await restartApp(device);
  expect(screen.getByDisplayValue('A kingfisher!')).toBeOnTheScreen();
  expect(screen.getByLabelText('First visit')).not.toBeChecked();

  await pressControl('2 or 3 times');
  await pressControl('Submit');
  await restartApp(device);
  expect(screen.getByLabelText('First visit')).toBeChecked();
});

test('a double tap submits once, and "Answer again" starts from the initial values', async () => {
  const device = new FakeDevice();
  await openQuestionnaire(await device.completeSetup());
  await pressControl('Bus');

  const submitButton = screen.getByLabelText('Submit');
  await performAction(() => [1, 2].map(() => fireEvent.press(submitButton)));
  expect(screen.getByText('Sent')).toBeOnTheScreen();
  expect(device.surveyServer.receivedSubmissions).toMatchObject([
    { answers: { transport: 'バス' } },
  ]);

  await pressControl('Answer again');
  expect(screen.getByLabelText('Bus')).not.toBeChecked();
});

test('a failed save is shown, and keeps the answers for the next submit', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const device = new FakeDevice();
  await openQuestionnaire(await device.completeSetup());
  await typeComment('More benches');
  jest.spyOn(device.database, 'runStatement').mockRejectedValueOnce(new Error('SQLITE_FULL'));

  await pressControl('Submit');
  expect(screen.getByText(/^Could not save your answers/)).toBeOnTheScreen();

  await pressControl('Submit');
  expect(device.surveyServer.receivedSubmissions).toMatchObject([
    { answers: { comment: 'More benches' } },
  ]);
});

test('a failed response can be resent beside a draft, after a restart and without a pack', async () => {
  const device = new FakeDevice();
  device.surveyServer.mode = 'refuse';
  const services = await openQuestionnaire(await device.completeSetup());
  await pressControl('Submit');
  await pressControl('Answer again');
  await pressControl('Bus');
  await performAction(services.contentPack.deletePack);

  await restartApp(device);
  expect(screen.getByText('Download content to answer the questionnaire')).toBeOnTheScreen();
  expect(screen.getByText('1 response not sent yet')).toBeOnTheScreen();
  await pressControl('View');
  expect(screen.getByText('Failed')).toBeOnTheScreen();

  device.surveyServer.mode = 'succeed';
  await pressControl('Resend');
  expect(screen.getByText('Sent')).toBeOnTheScreen();
});

test('a pack update replaces the items of an open form and keeps the typed text', async () => {
  const device = new FakeDevice();
  const services = await openQuestionnaire(await device.completeSetup());
  await typeComment('Lovely');

  await installItems(device, services, [
    buildSurveyItem({ id: 'comment' }),
    buildSurveyItem({ id: 'q1.a[0]', type: 'rating', initialValue: 2 }),
  ]);
  await pressControl('Submit');

  expect(device.surveyServer.receivedSubmissions[0].answers).toEqual({
    comment: 'Lovely',
    'q1.a[0]': 2,
  });
});

test('a pack without items offers nothing to submit', async () => {
  const device = new FakeDevice();
  await installItems(device, await openQuestionnaire(await device.completeSetup()), []);

  expect(screen.getByText('No questionnaire at the moment')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Submit')).toBeNull();
});
