import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { MatchRush } from './MatchRush';

const pairs = [
  { left: 'Ribosome', right: 'Builds proteins' },
  { left: 'Lysosome', right: 'Digests waste' },
  { left: 'Nucleus', right: 'Holds the DNA' },
];
const solution = pairs.flatMap(({ left, right }) => [left, right]);

function show() {
  const onAnswer = jest.fn();
  const question = { id: 'q', type: 'match', topic: null, payload: { prompt: 'Match each part to its job.', pairs } };
  render(<MatchRush question={question} seed="seed" feedback={null} onAnswer={onAnswer} />);
  return onAnswer;
}
const tap = (labels) => labels.forEach((label) => fireEvent.press(screen.getByText(label)));
function spend(seconds, state) {
  AppState.currentState = state;
  act(() => jest.advanceTimersByTime(seconds * 1000));
}

beforeEach(() => jest.useFakeTimers());

test.each([
  [true, []],
  [false, ['Ribosome', 'Digests waste']],
])('a finished match is right: %s, after the slips %j', (correct, slips) => {
  const onAnswer = show();
  tap([...slips, ...solution]);
  expect(onAnswer.mock.calls).toEqual([[correct]]);
});

test('the timer pauses in the background, and running out is a wrong answer', () => {
  const onAnswer = show();
  spend(12, 'active');
  spend(60, 'background');
  expect(screen.getByText('0:18')).toBeTruthy();
  expect(onAnswer).not.toHaveBeenCalled();
  spend(18, 'active');
  expect(onAnswer.mock.calls).toEqual([[false]]);
});
