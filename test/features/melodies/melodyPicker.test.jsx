import { screen } from '@testing-library/react-native';
import { renderApp } from '../../support/renderApp.jsx';
import { runAndSettle } from '../../support/settleApp.js';
import { fillNewEditor, pressControl } from '../../support/userActions.js';

let services;

beforeEach(async () => {
  ({ services } = await renderApp());
  await fillNewEditor();
  await pressControl(/^صدای زنگ/);
  await pressControl('پخش باران');
});

test('a tap plays a preview', () => {
  expect(services.audio.getPlayingMelodyId()).toBe('rain');
});

test.each(['توقف باران', 'بازگشت'])('«%s» stops the preview', async (name) => {
  await pressControl(name);

  expect(services.audio.getPlayingMelodyId()).toBeNull();
});

test('a preview that has ended can be played again', async () => {
  await runAndSettle(services.audio.finishPlayback);

  expect(screen.getByLabelText('پخش باران')).toBeOnTheScreen();
});

test('the ticked melody is the one that the alert plays', async () => {
  await pressControl('نوروز', 'radio');
  await pressControl('بازگشت');
  await pressControl('ذخیره');

  expect(services.alertScheduler.listScheduled()).toMatchObject([{ melodyId: 'nowruz' }]);
});
