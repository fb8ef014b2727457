import { render } from '@testing-library/react-native';
import { EventEmitter } from 'expo';
import { useAudioRecorder } from 'expo-audio';

import AudioInput from './audio-input';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), requireNativeModule: jest.fn() }));
jest.mock('expo-audio', () => ({ RecordingPresets: {}, useAudioRecorder: jest.fn() }));

async function renderAudioInput(prepareToRecordAsync = async () => {}) {
  const recorder = Object.assign(new EventEmitter(), {
    getStatus: () => ({ isRecording: false }),
    prepareToRecordAsync,
    record: jest.fn(),
  });
  useAudioRecorder.mockReturnValue(recorder);
  const onError = jest.fn();
  await render(<AudioInput onProgress={jest.fn()} onError={onError} />);
  return { recorder, onError };
}

test.each([
  { hasError: true, expectedCallCount: 1 },
  { hasError: false, expectedCallCount: 0 },
])(
  'a status with hasError=$hasError calls onError $expectedCallCount times',
  async ({ hasError, expectedCallCount }) => {
    const { recorder, onError } = await renderAudioInput();

    recorder.emit('recordingStatusUpdate', { hasError });

    expect(onError).toHaveBeenCalledTimes(expectedCallCount);
  },
);

test('calls onError when the recorder cannot be prepared', async () => {
  const { onError } = await renderAudioInput(() => Promise.reject(new Error('EBUSY')));

  expect(onError).toHaveBeenCalledTimes(1);
});
