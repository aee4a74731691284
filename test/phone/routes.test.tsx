import { screen } from '@testing-library/react-native';

import { renderApp, routeFiles } from './support/renderApp';
import { listScenarios } from '../scenarios/scenario';
import { createTestServices } from '../stand-ins/createTestServices';

const scenarios = listScenarios();

function createPathPattern(routeFile: string) {
  const pattern = routeFile
    .replace(/^\.|\/\(\w+\)|(\/index)?\.tsx$/g, '')
    .replace(/\[\w+\]/g, '[^/]+');
  return new RegExp(`^${pattern}/?(\\?|$)`);
}

test.each(scenarios)('$name renders its screen', async ({ path, data, time }) => {
  const services = createTestServices();
  if (time) services.clock.setTime(time);

  await renderApp(path, data, services);

  expect(screen.getAllByRole('heading').length).toBeGreaterThan(0);
  expect(screen.queryByText('Something went wrong')).toBeNull();
});

test('every route has a scenario', () => {
  const uncoveredRouteFiles = routeFiles
    .keys()
    .filter((routeFile) => !/_layout|\+not-found/.test(routeFile))
    .filter((routeFile) => !scenarios.some(({ path }) => createPathPattern(routeFile).test(path)));

  expect(uncoveredRouteFiles).toEqual([]);
});

test('a reminder tap that is delivered during a cold start opens Today', async () => {
  const services = createTestServices();
  services.reminders.addTapListener = (listener) => {
    listener();
    return () => undefined;
  };

  await renderApp('/', {}, services);

  expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
});
