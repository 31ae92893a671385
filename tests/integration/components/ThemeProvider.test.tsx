import { render, screen } from '@testing-library/react-native';

import { ServicesContext } from '@/hooks/useServices';
import { ThemeProvider } from '@/providers/ThemeProvider';

import { createTestServices } from '../../support/renderApp';

async function renderDarkTheme() {
  const services = createTestServices();
  await render(<ThemeProvider appearance='dark'>{null}</ThemeProvider>, {
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  return services;
}

test('applies the chosen appearance to native views', async () => {
  const { systemUi } = await renderDarkTheme();

  expect(systemUi.appearance).toBe('dark');
});

test('returns native views to the system appearance', async () => {
  const { systemUi } = await renderDarkTheme();

  await screen.rerender(<ThemeProvider appearance='system'>{null}</ThemeProvider>);

  expect(systemUi.appearance).toBe('system');
});
