import { fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';

import { AmountField } from '../../src/components/ui';
import { languagePreference } from '../../src/i18n';

function renderField(language: 'en' | 'ru' = 'en') {
  languagePreference.set(language);
  const onChange = jest.fn();
  function Form() {
    const [amount, setAmount] = useState<number | null>(null);
    return (
      <AmountField label="Price" value={amount} onChange={onChange.mockImplementation(setAmount)} />
    );
  }
  render(<Form />);
  const input = screen.getByLabelText('Price');
  const paste = (text: string) => fireEvent.changeText(input, text);
  return {
    input,
    paste,
    type: (keys: string) => [...keys].forEach(key => paste(input.props.value + key)),
    backspace: () => paste(input.props.value.slice(0, -1)),
    amount: () => onChange.mock.lastCall[0],
  };
}

it.each([
  ['en', '1,149,000', '114,900'],
  ['ru', '1 149 000', '114 900'],
] as const)('groups digits as they are typed and erased, in %s', (language, typed, erased) => {
  const field = renderField(language);

  field.type('1149000');
  expect(field.input).toHaveDisplayValue(typed);
  expect(field.amount()).toBe(1_149_000);

  field.backspace();
  expect(field.input).toHaveDisplayValue(erased);
  expect(field.amount()).toBe(114_900);
});

describe.each(['type', 'paste'] as const)('when people %s their own separators', enter => {
  it.each([
    ['en', '1\u00A0149\u00A0000\u00A0₽', 1_149_000],
    ['ru', '1\u00A0149\u00A0000\u00A0₽', 1_149_000],
    ['en', '1,149,000', 1_149_000],
    ['ru', '1,149,000', 1_149_000],
    ['en', '12 345.67', 12_346],
    ['ru', '12345,67', 12_346],
    ['en', '12345,67', 12_346],
    ['en', '657000000', 657_000_000],
  ] as const)('reads, in %s, %s as %d', (language, text, amount) => {
    const field = renderField(language);
    field[enter](text);
    expect(field.amount()).toBe(amount);
  });
});

it('keeps text that is no amount, and says so when the field is left', () => {
  const field = renderField();

  field.paste('1.2.3');
  fireEvent(field.input, 'blur');

  expect(field.amount()).toBeNull();
  expect(field.input).toHaveDisplayValue('1.2.3');
  expect(screen.getByText('Enter a number, like 150,000')).toBeOnTheScreen();
});
