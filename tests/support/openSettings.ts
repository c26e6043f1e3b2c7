import { createServices, pressControl, renderApp } from './renderApp';

/** Launches the app on `services` and navigates to Settings. */
export async function openSettings(services = createServices()) {
  await renderApp(services);
  await pressControl('My Galaxy');
  await pressControl('Settings');
  return services;
}
