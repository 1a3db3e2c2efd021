import { hideToast, showToast, showToastWhileSlow, useToastStore } from './toastStore';

beforeEach(() => {
  jest.useFakeTimers();
  hideToast();
});

afterEach(() => jest.useRealTimers());

function startPendingOperation() {
  void showToastWhileSlow(new Promise(() => undefined), 'Saving…');
}

test('the busy toast replaces a toast from before the operation', () => {
  showToast({ message: 'Order deleted' });
  startPendingOperation();
  jest.runAllTimers();
  expect(useToastStore.getState().toast?.message).toBe('Saving…');
});

test('the busy toast does not replace an error that appeared during the operation', () => {
  startPendingOperation();
  showToast({ tone: 'danger', message: 'Could not save' });
  jest.runAllTimers();
  expect(useToastStore.getState().toast?.message).toBe('Could not save');
});
