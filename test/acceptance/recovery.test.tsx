import { screen } from '@testing-library/react-native';

import * as screenLayout from '@/hooks/useScreenLayout';
import { NewerFormatError } from '@/types/repository';
import { createFakeRepository } from '@test/fakes/createFakeRepository';
import { pressButton, renderApp } from '@test/renderApp';

async function renderAppWithFailedRead(error?) {
  const repository = createFakeRepository();
  repository.failNextRead(error);
  await renderApp({}, { repository });
}

/** Only the launch fails: later renders succeed. */
async function renderAppWithRenderError() {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const layoutSpy = jest.spyOn(screenLayout, 'useScreenLayout').mockImplementation(() => {
    throw new Error('Simulated render error');
  });
  await renderApp();
  layoutSpy.mockRestore();
  jest.mocked(console.error).mockRestore();
}

describe('a rejected read', () => {
  it('shows a screen that explains it', async () => {
    await renderAppWithFailedRead();

    expect(screen.getByRole('heading', { name: "Couldn't open your workshop" })).toBeOnTheScreen();
  });

  it('opens the Catalog after Retry', async () => {
    await renderAppWithFailedRead();

    await pressButton('Retry');

    expect(screen.getByRole('heading', { name: 'Catalog' })).toBeOnTheScreen();
  });
});

describe('data in a newer format', () => {
  it('asks for an update of the app', async () => {
    await renderAppWithFailedRead(new NewerFormatError(2, 1));

    expect(screen.getByRole('heading', { name: 'Update Studbench to continue' })).toBeOnTheScreen();
  });
});

describe('corrupt data', () => {
  it('is reported to the user', async () => {
    const repository = { ...createFakeRepository(), open: async () => ({ hasCorruptData: true }) };

    await renderApp({}, { repository });

    expect(await screen.findByText(/^Some saved data was damaged/)).toBeOnTheScreen();
  });
});

describe('a render error', () => {
  it('shows the recovery screen', async () => {
    await renderAppWithRenderError();

    expect(screen.getByRole('heading', { name: 'Something came loose' })).toBeOnTheScreen();
  });

  it('returns to the Catalog after Retry', async () => {
    await renderAppWithRenderError();

    await pressButton('Retry');

    expect(screen.getByRole('heading', { name: 'Catalog' })).toBeOnTheScreen();
  });
});
