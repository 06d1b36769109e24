import { press, renderApp, sees } from './renderApp';

it('a database that will not open gets its own screen, and opens on a later try', async () => {
  await renderApp(({ connect }) => ({
    connect: jest.fn(connect).mockRejectedValueOnce(new Error('locked')),
  }));
  await sees('Your library could not be opened');
  await press('Try again');
  await sees('Privacy notice');
});

it('an unexpected error gets its own screen, from which the app recovers', async () => {
  const reported = jest.spyOn(console, 'error').mockImplementation(() => {});
  const { phone } = await renderApp();
  await press('Understood', 'Settings');
  phone.query('ALTER TABLE sent_requests RENAME TO elsewhere');
  await press('AI processing details');
  await sees('Something went wrong');
  await press('Try again');
  await sees('No study material yet');
  reported.mockRestore();
});

it('a write that fails is shown, and the screen stays', async () => {
  const { phone } = await renderApp();
  await sees('Privacy notice');
  phone.query(
    "CREATE TRIGGER full BEFORE UPDATE ON settings BEGIN SELECT RAISE(ABORT, 'database or disk is full'); END",
  );
  await press('Understood');
  await sees(/storage is full/);
  await sees('Privacy notice');
});
