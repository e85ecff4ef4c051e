import { fireEvent, screen } from '@testing-library/react-native';

import { press } from './press';
import { advanceTime } from './testApp';

/** The sizes that FlashList's Jest setup reports. */
const VIEWPORT = { width: 400, height: 900 };
const ROW_HEIGHT = 100;

export function typeMessage(text: string): void {
  fireEvent.changeText(screen.getByLabelText('Message'), text);
}

export async function sendMessage(text: string): Promise<void> {
  typeMessage(text);
  await press('Send');
}

/** Scrolls the chat that shows `visibleText` to the oldest of its `rowCount` rows. */
export async function scrollToOldestRow(visibleText: string, rowCount: number): Promise<void> {
  const contentSize = { ...VIEWPORT, height: rowCount * ROW_HEIGHT };
  const contentOffset = { x: 0, y: contentSize.height - VIEWPORT.height };
  fireEvent.scroll(screen.getByText(visibleText), {
    nativeEvent: { contentOffset, contentSize, layoutMeasurement: VIEWPORT },
  });
  await advanceTime();
}
