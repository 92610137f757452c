import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';

import { createNativePrinter } from '~/services/device/nativePrinter';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));

const printMock = jest.mocked(printToFileAsync);
const A4_LAYOUT = { width: 595.3, height: 841.9, margin: 42 };

beforeEach(() => {
  jest.useFakeTimers();
  printMock.mockReset().mockResolvedValue({ uri: 'file:///cache/Print/1.pdf', numberOfPages: 1 });
});

afterEach(() => jest.useRealTimers());

function holdNextPrint() {
  printMock.mockReturnValueOnce(new Promise(() => {}));
}

test('resolves to the URI of the printed file', async () => {
  const uri = await createNativePrinter().printToFile('<p>Hi</p>', A4_LAYOUT);

  expect(uri).toBe('file:///cache/Print/1.pdf');
});

test('sets the page layout in the one way that the platform supports', async () => {
  await createNativePrinter().printToFile('<p>Hi</p>', A4_LAYOUT);

  expect(printMock).toHaveBeenCalledWith(
    Platform.select({
      ios: {
        html: '<p>Hi</p>',
        width: 595.3,
        height: 841.9,
        margins: { top: 42, right: 42, bottom: 42, left: 42 },
      },
      android: {
        html: '<p>Hi</p><style>@page { margin: 42pt; }</style>',
        width: 595,
        height: 842,
        textZoom: 100,
      },
    })
  );
});

test('renders one document at a time', async () => {
  holdNextPrint();
  const printer = createNativePrinter();

  void printer.printToFile('first', A4_LAYOUT);
  void printer.printToFile('second', A4_LAYOUT);
  await jest.advanceTimersByTimeAsync(1_000);

  expect(printMock).toHaveBeenCalledTimes(1);
});

test('rejects when rendering has not ended after two minutes', async () => {
  holdNextPrint();

  const result = createNativePrinter().printToFile('first', A4_LAYOUT).catch(String);
  await jest.advanceTimersByTimeAsync(120_000);

  expect(await result).toBe('Error: printToFileAsync timed out after 120000 ms');
});

test('prints the next document after a timeout', async () => {
  holdNextPrint();
  const printer = createNativePrinter();

  printer.printToFile('first', A4_LAYOUT).catch(() => {});
  const secondUri = printer.printToFile('second', A4_LAYOUT);
  await jest.advanceTimersByTimeAsync(120_000);

  expect(await secondUri).toBe('file:///cache/Print/1.pdf');
});
