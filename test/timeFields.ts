import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { pressButton } from './interactions';

/** Sets the hour of the TimeField with this label, and waits for its sheet to close. */
export async function selectHour(label: string, hour: string): Promise<void> {
  await pressButton(new RegExp(`^${label}: `));
  await fireEvent(screen.getByLabelText('Hour'), 'valueChange', hour);
  await pressButton('Done');
  await waitFor(() => expect(screen.queryByText('Hour')).toBeNull());
}
