import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { VirtualList } from './VirtualList';

function NameList({ names }: { names: string[] }) {
  return <VirtualList data={names} renderItem={({ item }) => <Text>{item}</Text>} />;
}

test('ignores the layout event of a cell that has been removed', async () => {
  await render(<NameList names={['Aguada', 'Buceo']} />);
  const { onLayout } = screen.getByText('Buceo').parent!.props;

  await screen.rerender(<NameList names={['Aguada']} />);

  expect(() => onLayout({ nativeEvent: { layout: { width: 400, height: 60 } } })).not.toThrow();
});
