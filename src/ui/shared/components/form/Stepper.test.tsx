import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Stepper } from './Stepper';

function GoalsStepper() {
  const [value, setValue] = useState(0);
  return <Stepper label="Goals" value={value} onChange={setValue} min={0} max={5} />;
}

async function advanceRepeats(repeatCount: number): Promise<void> {
  for (let index = 0; index < repeatCount; index++) {
    await act(() => jest.advanceTimersByTime(80));
  }
}

beforeEach(async () => {
  jest.useFakeTimers();
  await render(<GoalsStepper />);
  await fireEvent(screen.getByLabelText('Increase Goals'), 'longPress');
});

test('repeats until the button is released', async () => {
  await advanceRepeats(3);
  await fireEvent(screen.getByLabelText('Increase Goals'), 'pressOut');
  await advanceRepeats(1);

  expect(screen.getByText('3')).toBeOnTheScreen();
});

test('does not resume after it has stopped at the maximum', async () => {
  await advanceRepeats(6);
  await fireEvent.press(screen.getByLabelText('Decrease Goals'));
  await advanceRepeats(1);

  expect(screen.getByText('4')).toBeOnTheScreen();
});
