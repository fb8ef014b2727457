import { AppRegistry } from 'react-native';

import { deferAppRegistration } from './defer-app-registration';

const PARAMETERS = { rootTag: 1, initialProps: {} };

function deferTestApp() {
  const runApp = jest.fn();
  const registerApp = jest.fn(() => AppRegistry.registerRunnable('main', runApp));
  deferAppRegistration(registerApp);
  return { registerApp, runApp };
}

function startActivity() {
  AppRegistry.getRunnable('main')(PARAMETERS, 1);
}

test('does not register the app before an activity starts', () => {
  expect(deferTestApp().registerApp).not.toHaveBeenCalled();
});

test('runs the app for the first activity', () => {
  const { runApp } = deferTestApp();

  startActivity();

  expect(runApp.mock.calls).toEqual([[PARAMETERS, 1]]);
});

test('registers the app once for two activities', () => {
  const { registerApp } = deferTestApp();

  startActivity();
  startActivity();

  expect(registerApp).toHaveBeenCalledTimes(1);
});
