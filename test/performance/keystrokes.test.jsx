import { screen } from '@testing-library/react-native';
import { OccurrencePreview } from '../../src/features/recurrence/components/OccurrencePreview.jsx';
import { Wheel } from '../../src/shared/components/wheel/Wheel.jsx';
import { listShownOccurrences } from '../support/queries.js';
import { renderApp } from '../support/renderApp.jsx';
import { fillNewEditor, openQuickSheet, pressControl, typeText } from '../support/userActions.js';
import { recordRenders } from './profileComponent.jsx';

jest.mock('../../src/shared/components/wheel/Wheel.jsx', () =>
  require('./profileComponent.jsx').profileComponent(
    jest.requireActual('../../src/shared/components/wheel/Wheel.jsx'),
    'Wheel',
  ),
);

jest.mock('../../src/features/recurrence/components/OccurrencePreview.jsx', () =>
  require('./profileComponent.jsx').profileComponent(
    jest.requireActual('../../src/features/recurrence/components/OccurrencePreview.jsx'),
    'OccurrencePreview',
  ),
);

beforeEach(() => renderApp());

describe("a keystroke in the quick sheet's title", () => {
  beforeEach(() => openQuickSheet());

  test.each([
    ['starts the title', '', 'د'],
    ['extends a plain title', 'دار', 'دارو'],
    ['follows a parsed time', 'فردا ساعت ۵ دار', 'فردا ساعت ۵ دارو'],
  ])('does not render the wheel when it %s', async (_, previousText, text) => {
    await typeText('عنوان', previousText);

    const renders = await recordRenders(Wheel, () => typeText('عنوان', text));

    expect(screen.getByRole('adjustable', { name: 'ساعت' })).toBeOnTheScreen();
    expect(renders).toEqual([]);
  });

  test('renders the wheel when it changes the parsed time', async () => {
    await typeText('عنوان', 'فردا ساعت ۱');

    const renders = await recordRenders(Wheel, () => typeText('عنوان', 'فردا ساعت ۱۸'));

    expect(renders).toContainEqual(expect.objectContaining({ label: 'ساعت', value: 18 }));
  });
});

describe('the editor', () => {
  const TEXT_FIELDS = [
    ['title', 'عنوان'],
    ['note', 'یادداشت'],
  ];

  beforeEach(() => fillNewEditor({ repeatKind: 'روزانه' }));

  test.each(TEXT_FIELDS)('does not render the wheel on a keystroke in the %s', async (_, label) => {
    await pressControl(/^شروع/);

    const renders = await recordRenders(Wheel, () => typeText(label, 'داروی'));

    expect(screen.getByRole('adjustable', { name: 'ساعت' })).toBeOnTheScreen();
    expect(renders).toEqual([]);
  });

  test.each(TEXT_FIELDS)(
    'does not render the preview on a keystroke in the %s',
    async (_, label) => {
      const renders = await recordRenders(OccurrencePreview, () => typeText(label, 'داروی'));

      expect(listShownOccurrences()).toHaveLength(5);
      expect(renders).toEqual([]);
    },
  );

  test('renders the preview once when the repeat changes', async () => {
    const renders = await recordRenders(OccurrencePreview, () => pressControl('سالانه', 'radio'));

    expect(renders).toHaveLength(1);
  });
});
