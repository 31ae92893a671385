import {
  createDoubleTapDetector,
  DOUBLE_TAP_TIMEOUT_MS,
  type ExemptionKind,
} from '@/components/atomic/doubleTapDetector';

function createTouch(timestamp: number, pageX = 100) {
  return { timestamp, pageX, pageY: 600 };
}

function createDetectorAfterTap(exemption?: ExemptionKind) {
  const detector = createDoubleTapDetector();
  detector.startTouch(createTouch(0), exemption);
  return detector;
}

test('accepts the first tap', () => {
  expect(createDoubleTapDetector().startTouch(createTouch(0))).toBe(false);
});

test('ignores a tap 200 ms and 15 dp from the previous tap', () => {
  expect(createDetectorAfterTap().startTouch(createTouch(200, 115))).toBe(true);
});

test('accepts a tap on an adjacent control', () => {
  expect(createDetectorAfterTap().startTouch(createTouch(50, 148))).toBe(false);
});

test('an ignored tap does not extend the timeout', () => {
  const detector = createDetectorAfterTap();

  const results = [200, 400, DOUBLE_TAP_TIMEOUT_MS].map(timestamp =>
    detector.startTouch(createTouch(timestamp))
  );

  expect(results).toEqual([true, true, false]);
});

test.each([
  { distance: 5, isIgnored: true },
  { distance: 80, isIgnored: false },
])('after a touch that moved $distance dp, isIgnored is $isIgnored', ({ distance, isIgnored }) => {
  const detector = createDetectorAfterTap();

  detector.moveTouch(createTouch(50, 100 + distance));

  expect(detector.startTouch(createTouch(200))).toBe(isIgnored);
});

test('accepts a tap after a touch that a scroll view cancelled', () => {
  const detector = createDetectorAfterTap();

  detector.cancelTouch();

  expect(detector.startTouch(createTouch(200))).toBe(false);
});

test('an emergency control accepts a second tap', () => {
  expect(createDetectorAfterTap().startTouch(createTouch(200), 'emergency')).toBe(false);
});

test('ignores a second tap on the control that replaced an emergency control', () => {
  expect(createDetectorAfterTap('emergency').startTouch(createTouch(200))).toBe(true);
});

test('a repeatable control accepts repeated taps', () => {
  expect(createDetectorAfterTap('repeatable').startTouch(createTouch(200), 'repeatable')).toBe(
    false
  );
});

test('ignores a second tap on a repeatable control that replaced another control', () => {
  expect(createDetectorAfterTap().startTouch(createTouch(200), 'repeatable')).toBe(true);
});
