import { captureException, init } from '@sentry/react-native';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { CrashGuard } from '../../src/components/shell/CrashGuard';
import { languagePreference } from '../../src/i18n';
import { startCrashReports } from '../../src/services/crashReports';

function startWith(dsn: string) {
  jest.mocked(init).mockClear();
  process.env.EXPO_PUBLIC_SENTRY_DSN = dsn;
  startCrashReports();
  return jest.mocked(init).mock.lastCall?.[0];
}

const sent = event => startWith('https://key@sentry.invalid/1').beforeSend(event, {});

describe('crash reports', () => {
  it('are off without a DSN', () => {
    expect(startWith('')).toBeUndefined();
  });

  it.each([
    ['+7 (916) 123-45-67', '[…]'],
    ['code 012345 refused', 'code […] refused'],
    ['passport 45 09 123456', 'passport […]'],
    ['born 1990-05-17', 'born […]'],
    ['Иванова Анна Петровна', '[…]'],
    ['anna@example.com', '[…]'],
    ['VIN WVGZZZ5NZJM131395', 'VIN […]'],
    ['at 55.7558,37.6173', 'at […]'],
    ['GET /cars?q=kia', 'GET /cars[…]'],
    ['Bearer eyJhbGciOiJIUzIeyJzdWIiOiIx.SflKxwRJSMeKKF', 'Bearer […]'],
  ])('mask %s', (text, masked) => {
    const report = sent({ message: text, exception: { values: [{ value: text }] } });
    expect([report.message, report.exception.values[0].value]).toEqual([masked, masked]);
  });

  it('keep the fault and its stack, and nothing about the person', () => {
    const fault = {
      type: 'TypeError',
      value: "Cannot read property 'price' of undefined",
      stacktrace: { frames: [{ function: 'CarCard', lineno: 1204 }] },
    };
    const report = sent({
      release: '1.0',
      exception: { values: [fault] },
      user: { id: 'private' },
      request: { headers: { authorization: 'private' } },
      extra: { income: 'private' },
      tags: { phone: 'private' },
      breadcrumbs: [{ message: 'private' }],
      contexts: { device: { name: 'private', model: 'Pixel' }, form: { employer: 'private' } },
    });
    expect(report).toMatchObject({ release: '1.0', exception: { values: [fault] } });
    expect(JSON.stringify(report)).not.toContain('private');
  });
});

it('reports a screen that fails to draw, and lets the user draw it again', () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  languagePreference.set('en');
  let failure = new Error('broken');
  function Fragile() {
    if (failure) throw failure;
    return <Text>Recovered</Text>;
  }

  render(<Fragile />, { wrapper: CrashGuard });
  expect(captureException).toHaveBeenCalledWith(failure);

  failure = undefined;
  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
