import { act, fireEvent, screen } from '@testing-library/react-native';
import times from 'lodash/times';

import {
  buildProjectBundle,
  buildReference,
  buildReview,
  buildWorkspace,
} from '../../../test/support/recordFactories';
import {
  advanceTime,
  enterText,
  pressButton,
  pressControl,
  renderApp,
} from '../../../test/support/renderApp';
import { restartTestStore } from '../../../test/support/testStore';

const REFERENCE = buildReference({ name: 'Boot', expected: { MODE: '0x3' }, lastStatus: 'stale' });

function renderReviews(reviews, references = [REFERENCE]) {
  return renderApp({
    workspace: buildWorkspace({
      bundles: [buildProjectBundle({ fields: ['MODE[6:4]'], references, reviews })],
    }),
    routes: [{ name: 'Reviews', params: { projectId: 'project-1' } }],
  });
}

async function openReview(overrides = {}, references) {
  const app = await renderReviews([buildReview(overrides)], references);
  await pressButton('Design review');
  return app;
}

test('a new review opens in the editor', async () => {
  await renderReviews([]);
  await pressButton('New review');
  await enterText('Name', 'Sign-off');
  await pressButton('Create');
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Sign-off');
});

test('text that is being typed is saved when the app goes to the background', async () => {
  const { services } = await openReview();
  await enterText('Title', 'Sign-off');
  await enterText('Decision notes', 'Keep MODE at');
  await pressButton('Add item');
  await enterText('Checklist item 1', 'Ask the RTL te');
  act(() => services.appState.emitStatus('background'));
  await advanceTime(0);

  const { store } = await restartTestStore(services);
  expect(store.getState().workspace.reviews['review-1']).toMatchObject({
    title: 'Sign-off',
    decisions: 'Keep MODE at',
    checklist: [{ text: 'Ask the RTL te', done: false }],
  });
});

test('a title that is deleted letter by letter reverts to the initial title', async () => {
  await openReview();
  await enterText('Title', 'D');
  await enterText('Title', '');
  await pressButton('Back');
  expect(screen.getByRole('button', { name: 'Design review' })).toBeOnTheScreen();
});

test('ticking an item updates the progress', async () => {
  await openReview({ checklist: ['Resets', 'Access'].map((text) => ({ text, done: false })) });
  await pressControl('checkbox', 'Access');
  expect(screen.getByText('1 of 2 done')).toBeOnTheScreen();
});

test('Enter starts the next item, which is dropped if it stays blank', async () => {
  await openReview();
  await pressButton('Add item');
  await enterText('Checklist item 1', 'Resets');
  fireEvent(screen.getByLabelText('Checklist item 1'), 'submitEditing');
  expect(screen.getByLabelText('Checklist item 2')).toBeOnTheScreen();
  await pressButton('Back');
  expect(screen.getByText('0 of 1 done')).toBeOnTheScreen();
});

test('an item is removed after confirmation', async () => {
  await openReview({ checklist: ['Resets', 'Access'].map((text) => ({ text, done: false })) });
  await pressButton('Edit item 1');
  await pressButton('Remove item 1');
  await pressButton('Remove');
  expect(screen.getByRole('checkbox')).toHaveAccessibleName('Access');
});

test('a full checklist refuses another item', async () => {
  await openReview({ checklist: times(200, (index) => ({ text: `Item ${index}`, done: false })) });
  fireEvent.press(screen.getByText('Add item'));
  expect(screen.getByText('A checklist holds at most 200 items.')).toBeOnTheScreen();
});

test('notes past the limit are refused', async () => {
  await openReview({ decisions: 'Keep MODE.' });
  await enterText('Decision notes', 'x'.repeat(20_001));
  expect(screen.getByRole('alert', { name: 'The limit is 20,000 characters.' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Decision notes')).toHaveDisplayValue('Keep MODE.');
});

test('a linked reference shows its current status', async () => {
  await openReview();
  await pressButton('Choose references');
  await pressControl('checkbox', 'Boot');
  await pressButton('Done');
  expect(screen.getByText('Stale')).toBeOnTheScreen();
  await pressButton('Recheck all');
  expect(screen.getByText('Fail')).toBeOnTheScreen();
});

test('a linked reference opens its expected and actual values', async () => {
  await openReview({ referenceIds: [REFERENCE.id] });
  await pressButton(/^Boot/);
  expect(screen.getByLabelText('MODE: expected 3, actual 0')).toBeOnTheScreen();
});

test('of 1,000 linked references, the failing one is listed first and 990 are only counted', async () => {
  const references = times(1_000, (index) =>
    buildReference({ id: `r${index}`, name: `Sample ${index}`, lastStatus: index === 999 ? 'fail' : 'pass' }),
  );
  await openReview({ referenceIds: references.map(({ id }) => id) }, references);
  expect(screen.getAllByText(/^Sample /)[0]).toHaveTextContent('Sample 999');
  expect(screen.getByRole('button', { name: /^990 more/ })).toHaveTextContent(/990 pass/);
});

test('a review is deleted after confirmation', async () => {
  await openReview();
  await pressButton('Delete review');
  await pressButton('Delete');
  expect(screen.getByRole('heading', { name: 'No reviews yet' })).toBeOnTheScreen();
});
