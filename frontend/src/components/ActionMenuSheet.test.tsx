import { fireEvent, render, screen } from '@testing-library/react-native';
import { useState, type ReactElement } from 'react';

import { ActionMenuSheet } from './ActionMenuSheet';
import { Button } from './Button';

const handleShare = jest.fn();

function MenuOwner(): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button label="More" onPress={() => setIsOpen(true)} />
      <ActionMenuSheet
        title="Options"
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        actions={[{ label: 'Share', icon: 'share-outline', onPress: handleShare }]}
      />
    </>
  );
}

function pressButton(name: string): void {
  fireEvent.press(screen.getByRole('button', { name }));
}

test('choosing an action runs it and closes the sheet', () => {
  render(<MenuOwner />);
  pressButton('More');

  pressButton('Share');

  expect(handleShare).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Options')).toBeNull();
});

test('a closed sheet opens again', () => {
  render(<MenuOwner />);
  pressButton('More');
  pressButton('Close');

  pressButton('More');

  expect(screen.getByRole('heading', { name: 'Options' })).toBeOnTheScreen();
});
