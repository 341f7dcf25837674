import { screen } from '@testing-library/react-native';

import { UnsupportedSchemaError } from '../../src/storage/migrations';
import { createSessionFixture } from '../fixtures';
import { pressButton, renderApp } from '../renderApp';
import { createFakeRepository } from '../repositories';

it.each([
  [new Error('file is not a database'), 'Couldn’t open your games'],
  [new UnsupportedSchemaError(99), 'Update Feltbook'],
])('replaces the splash screen with a message after %s', async (error, expectedTitle) => {
  const { hideSplashScreen } = await renderApp(undefined, {
    openRepository: () => Promise.reject(error),
  });
  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  expect(hideSplashScreen).toHaveBeenCalled();
});

it('opens the database again on Try again', async () => {
  const openRepository = jest
    .fn()
    .mockRejectedValueOnce(new Error('database is locked'))
    .mockResolvedValue(createFakeRepository().repository);
  await renderApp(undefined, { openRepository });
  await pressButton('Try again');
  expect(screen.getByText('No games yet')).toBeOnTheScreen();
});

it('reports a session that no longer exists', async () => {
  const { repository } = createFakeRepository();
  const { sessionId } = await createSessionFixture(repository);
  await renderApp(repository);
  await repository.deleteSession(sessionId);
  await pressButton(/^Friday/);
  expect(screen.getByText('This session no longer exists')).toBeOnTheScreen();
});

it('shows a message when a screen throws during render', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  await renderApp(undefined, { deviceLocale: { locale: 'invalid tag', currencySymbol: '$' } });
  await pressButton('New session');
  consoleError.mockRestore();
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
});
