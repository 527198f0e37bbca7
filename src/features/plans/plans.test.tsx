import { act, screen } from '@testing-library/react-native';

import { useSessionStore } from '@/stores/session';

import { showUpgradePrompt } from './upgrade-prompt';
import { createTestApp, pressControl } from '../../../test/test-app';

async function renderPlans(plan = 'free') {
  const app = await createTestApp({ plan });
  await app.renderRoute('/plans');
  return app;
}

function getPlan() {
  return useSessionStore.getState().session.user.plan;
}

test('the comparison reads out each feature for every plan', async () => {
  await renderPlans();
  expect(await screen.findByLabelText('Patterns. Free: 5. Pro: unlimited. Premium: unlimited')).toBeOnTheScreen();
});

test('a plan shows the store’s price', async () => {
  await renderPlans();
  expect(await screen.findByRole('radio', { name: 'Pro, $2.99 a month' })).toHaveTextContent(/\$2\.99 a month/);
});

test('without store billing, a plan shows no price', async () => {
  const app = await createTestApp({ plan: 'free' });
  app.billing.forcedStatus = 'unavailable';
  await app.renderRoute('/plans');
  expect(await screen.findByRole('radio', { name: 'Pro' })).not.toHaveTextContent(/a month/);
});

test('the current plan cannot be bought again', async () => {
  await renderPlans('premium');
  expect(await screen.findByRole('button', { name: 'Your current plan' })).toBeDisabled();
});

describe('Subscribe', () => {
  test.each([
    ['Pro', 'pro'],
    ['Premium', 'premium'],
  ])('activates %s', async (label, plan) => {
    await renderPlans();
    await pressControl(new RegExp(`^${label}`), 'radio');
    await pressControl(`Subscribe to ${label}`);
    await screen.findByText(`You’re on Picot ${label}. Happy beading!`);
    expect(getPlan()).toBe(plan);
  });

  test.each([
    ['cancelled', /Purchase cancelled/],
    ['failed', /The store couldn’t complete that/],
    ['offline', /Connect to the internet to subscribe/],
    ['unavailable', /Purchases aren’t available/],
  ])('explains the store result "%s"', async (status, message) => {
    const app = await renderPlans();
    app.billing.forcedStatus = status;
    await pressControl('Subscribe to Pro');
    expect(await screen.findByText(message)).toBeOnTheScreen();
  });

  test('reports an exception in the store as a failure', async () => {
    const app = await renderPlans();
    jest.spyOn(app.billing, 'subscribe').mockRejectedValue(new Error('Store connection closed'));
    await pressControl('Subscribe to Pro');
    expect(await screen.findByText(/The store couldn’t complete that/)).toBeOnTheScreen();
  });

  test.each([
    ['invalid_receipt', /couldn’t verify this purchase/],
    ['purchases_unavailable', /Purchases aren’t available/],
    ['service_down', /Your purchase is safe/],
  ])('grants nothing when the server answers %s', async (reason, message) => {
    const app = await renderPlans();
    app.server.auth.forcedFailure = { reason };
    await pressControl('Subscribe to Pro');
    await screen.findByText(message);
    expect(getPlan()).toBe('free');
  });

  test('does not buy a plan that the store has already sold', async () => {
    const app = await renderPlans();
    await app.billing.subscribe('pro');
    const subscribe = jest.spyOn(app.billing, 'subscribe');
    await pressControl('Subscribe to Pro');
    await screen.findByText(/You’re on Picot Pro/);
    expect(subscribe).not.toHaveBeenCalled();
  });

  test('is unavailable offline', async () => {
    const app = await renderPlans();
    app.setOnline(false);
    await screen.findByText(/Connect to the internet to subscribe/);
    expect(screen.getByRole('button', { name: 'Subscribe to Pro' })).toBeDisabled();
  });
});

describe('Restore', () => {
  test('activates an earlier purchase', async () => {
    const app = await renderPlans();
    await app.billing.subscribe('premium');
    await pressControl('Restore purchase');
    await screen.findByText(/You’re on Picot Premium/);
    expect(getPlan()).toBe('premium');
  });

  test('says when there is no purchase', async () => {
    await renderPlans();
    await pressControl('Restore purchase');
    expect(await screen.findByText(/no active subscription to restore/)).toBeOnTheScreen();
  });
});

describe('the upgrade prompt', () => {
  beforeEach(async () => {
    const app = await createTestApp({ plan: 'free' });
    await app.renderRoute('/account');
  });

  test.each([
    ['patternCount', /holds 5 patterns/],
    ['patternSize', /goes up to 100 × 100 beads/],
    ['paletteCount', /holds 3 palettes/],
    ['pdfBranding', /signature, link and logo on PDFs/],
  ])('names the limit %s', async (limit, message) => {
    act(() => showUpgradePrompt(limit));
    expect(await screen.findByText(message)).toBeOnTheScreen();
  });

  test('leads to Plans', async () => {
    act(() => showUpgradePrompt('patternCount'));
    await pressControl('See plans');
    expect(await screen.findByRole('heading', { name: 'Plans' })).toBeOnTheScreen();
  });

  test('opens once for a repeated request', async () => {
    act(() => showUpgradePrompt('patternCount'));
    act(() => showUpgradePrompt('patternCount'));
    await pressControl('Not now');
    expect(screen.queryByRole('button', { name: 'See plans' })).toBeNull();
  });
});
