import { screen } from '@testing-library/react-native';
import { press, renderApp, sees } from './renderApp';

it('without store billing, says that purchases are unavailable and grants nothing', async () => {
  const { phone } = await renderApp();
  await press('Understood', 'Settings', 'Premium');
  await sees('Purchases are unavailable');
  expect(screen.queryByRole('button', { name: /Buy|Restore/ })).toBeNull();
  expect(phone.query('SELECT is_premium FROM settings')).toEqual([[0]]);
});

it('shows each way a purchase can end, and grants Premium only when the store does', async () => {
  const billing = {
    getPlan: jest
      .fn()
      .mockRejectedValueOnce(new Error('down'))
      .mockResolvedValue({ price: '£2 a month' }),
    buy: jest
      .fn()
      .mockResolvedValueOnce('cancelled')
      .mockResolvedValueOnce('pending')
      .mockRejectedValueOnce(new Error('declined'))
      .mockResolvedValue('bought'),
    restore: async () => false,
    isPremium: async () => billing.buy.mock.calls.length === 4,
  };
  const { phone } = await renderApp(() => ({ createBilling: () => billing }));
  await press('Understood', 'Settings', 'Premium', 'Retry');
  await sees('£2 a month');
  await press('Restore purchases');
  await sees('Nothing to restore.');
  for (const news of [/Purchase cancelled/, /pending/, /could not complete/]) {
    await press('Buy');
    await sees(news);
  }
  expect(phone.query('SELECT is_premium FROM settings')).toEqual([[0]]);
  await press('Buy');
  await sees('Premium is active');
});
