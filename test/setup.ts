import { InjectedError } from './fakes/faultInjector';

// The app logs the failures that a test injects. Every other warning stays visible.
const printWarning = console.warn;
console.warn = (...values) => {
  if (!(values[0] instanceof InjectedError)) printWarning(...values);
};
