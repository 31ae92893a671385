import { act, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { SWIPE_DISTANCE } from '@/components/molecules/swipeGesture';
import { SwipeToDelete } from '@/components/molecules/SwipeToDelete';
import { lightTheme } from '@/styles/theme';

function createCard(onDelete: () => void, itemId = 'first') {
  return (
    <PaperProvider theme={lightTheme}>
      <SwipeToDelete itemId={itemId} onDelete={onDelete}>
        <Text>Card</Text>
      </SwipeToDelete>
    </PaperProvider>
  );
}

function getResponderProps() {
  return screen.container.queryAll(({ props }) => props.onMoveShouldSetResponder)[0]!.props;
}

/** Renders a card and touches it. The handlers are called as the responder system calls them. */
async function startTouch() {
  const onDelete = jest.fn();
  await render(createCard(onDelete));
  let isResponder = false;
  let touch = { touchActive: true, currentTimeStamp: 1, currentPageX: 350, currentPageY: 500 };

  function callHandler(name: string) {
    const touchHistory = {
      touchBank: [touch],
      numberActiveTouches: 1,
      indexOfSingleActiveTouch: 0,
      mostRecentTimeStamp: touch.currentTimeStamp,
    };
    return getResponderProps()[name]({ touchHistory, nativeEvent: { touches: [touch] } });
  }

  callHandler('onStartShouldSetResponderCapture');
  return {
    onDelete,
    isResponder: () => isResponder,
    moveTouch: (dx: number, dy = 0) =>
      act(async () => {
        touch = {
          ...touch,
          currentTimeStamp: touch.currentTimeStamp + 1,
          previousPageX: touch.currentPageX,
          previousPageY: touch.currentPageY,
          currentPageX: touch.currentPageX + dx,
          currentPageY: touch.currentPageY + dy,
        };
        if (isResponder) {
          callHandler('onResponderMove');
          return;
        }
        callHandler('onMoveShouldSetResponderCapture');
        isResponder = callHandler('onMoveShouldSetResponder');
        if (isResponder) {
          callHandler('onResponderGrant');
        }
      }),
    endTouch: (handlerName = 'onResponderRelease') => act(async () => callHandler(handlerName)),
  };
}

async function startSwipe() {
  const touch = await startTouch();
  await touch.moveTouch(-20);
  return touch;
}

test.each([
  [-20, 4, true],
  [20, 0, false],
  [-12, -20, false],
  [-4, 0, false],
])('a move by dx=%i, dy=%i gives isResponder=%s', async (dx, dy, expected) => {
  const { moveTouch, isResponder } = await startTouch();

  await moveTouch(dx, dy);

  expect(isResponder()).toBe(expected);
});

test('a full swipe deletes the item', async () => {
  const { moveTouch, endTouch, onDelete } = await startSwipe();

  await moveTouch(-SWIPE_DISTANCE - 1, 30);
  await endTouch();

  expect(onDelete).toHaveBeenCalledTimes(1);
});

test.each([
  ['a short swipe', 1 - SWIPE_DISTANCE, 0, 'onResponderRelease'],
  ['a swipe that becomes a scroll', -SWIPE_DISTANCE - 1, -300, 'onResponderRelease'],
  ['a swipe that the system cancels', -SWIPE_DISTANCE - 1, 0, 'onResponderTerminate'],
])('%s deletes nothing', async (_, dx, dy, handlerName) => {
  const { moveTouch, endTouch, onDelete } = await startSwipe();

  await moveTouch(dx, dy);
  await endTouch(handlerName);

  expect(onDelete).not.toHaveBeenCalled();
});

test('a swipe keeps its distance across a render with a new callback', async () => {
  const { moveTouch, endTouch } = await startSwipe();
  const onDelete = jest.fn();
  await moveTouch(-SWIPE_DISTANCE);

  await screen.rerender(createCard(onDelete));
  await moveTouch(-1);
  await endTouch();

  expect(onDelete).toHaveBeenCalledTimes(1);
});

test('a swipe does not delete another item for which the list recycles the view', async () => {
  const { moveTouch, endTouch, onDelete } = await startSwipe();
  await moveTouch(-SWIPE_DISTANCE - 1);

  await screen.rerender(createCard(onDelete, 'second'));
  await endTouch();

  expect(onDelete).not.toHaveBeenCalled();
});
