import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Button } from 'react-native';

import { CodeField } from '../../src/components/ui';

function renderField() {
  const onComplete = jest.fn();
  function Form() {
    const [code, setCode] = useState('');
    return (
      <>
        <CodeField label="Code" value={code} onChange={setCode} onComplete={onComplete} />
        <Button title="Clear" onPress={() => setCode('')} />
      </>
    );
  }
  render(<Form />);
  return { onComplete, input: screen.getByLabelText('Code') };
}

it('shows six digits and reports them once when autofill delivers them four times', () => {
  const { onComplete, input } = renderField();
  const deliver = input.props.onChangeText;

  act(() => ['012345', '012345', '012345012345', '012345'].forEach(text => deliver(text)));

  expect(input).toHaveDisplayValue('012345');
  expect(screen.getAllByText(/^\d$/, { includeHiddenElements: true })).toHaveLength(6);
  expect(onComplete.mock.calls).toEqual([['012345']]);
});

it('waits for the sixth digit, and finds the code in a pasted message', () => {
  const { onComplete, input } = renderField();

  fireEvent.changeText(input, '12345');
  expect(onComplete).not.toHaveBeenCalled();

  fireEvent.changeText(input, 'Code: 654 321');
  expect(onComplete.mock.calls).toEqual([['654321']]);
});

it('reports the same code again once the field has been cleared', () => {
  const { onComplete, input } = renderField();

  fireEvent.changeText(input, '123456');
  fireEvent.press(screen.getByText('Clear'));
  fireEvent.changeText(input, '123456');

  expect(onComplete).toHaveBeenCalledTimes(2);
});
