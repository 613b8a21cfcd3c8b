import './doubles/views';
import { render, screen } from '@testing-library/react-native';
import { Keyboard, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { Chip, Sheet, useCoveredBySheet } from '@/shared';

function Page({ open }) {
  return (
    <SafeAreaInsetsContext value={{ top: 0, bottom: 0, left: 0, right: 0 }}>
      <Portal.Host>
        <View testID="page" {...useCoveredBySheet()} />
        {open && <Sheet title="Contents" onClose={() => {}} />}
      </Portal.Host>
    </SafeAreaInsetsContext>
  );
}

test('what a sheet covers is a native view beforehand, so that its children stay attached', () => {
  const page = () => screen.getByTestId('page', { includeHiddenElements: true }).props;
  render(<Page open={false} />);
  expect(page()).toMatchObject({ 'aria-hidden': false, collapsable: false });

  screen.rerender(<Page open />);
  expect(page()).toMatchObject({ 'aria-hidden': true, collapsable: false });
});

test('a sheet puts the keyboard away as it opens, and not afterwards', () => {
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  render(<Page open />);
  screen.rerender(<Page open />);

  expect(dismiss).toHaveBeenCalledTimes(1);
});

test('a control that loses its border still has a border width', () => {
  render(<Chip label="Math" selected={false} onPress={() => {}} />);
  expect(screen.getByRole('checkbox')).toHaveStyle({ borderWidth: 1 });

  screen.rerender(<Chip label="Math" selected onPress={() => {}} />);
  expect(screen.getByRole('checkbox')).toHaveStyle({ borderWidth: 0 });
});
