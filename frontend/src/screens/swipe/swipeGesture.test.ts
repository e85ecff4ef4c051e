import { getDragVerdict } from './swipeGesture';

test.each([
  { name: 'a long drag to the right', translationX: 120, velocityX: 0, expectedVerdict: 'hot' },
  { name: 'a long drag to the left', translationX: -120, velocityX: 0, expectedVerdict: 'not' },
  { name: 'a short flick', translationX: 40, velocityX: 900, expectedVerdict: 'hot' },
  { name: 'a short drag', translationX: 60, velocityX: 0, expectedVerdict: null },
  { name: 'a long drag with a reversed velocity', translationX: 120, velocityX: -3000, expectedVerdict: null },
])('$name gives $expectedVerdict', ({ translationX, velocityX, expectedVerdict }) => {
  expect(getDragVerdict(translationX, velocityX)).toBe(expectedVerdict);
});
