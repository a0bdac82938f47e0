import { signalOf } from '@wendwell/core';
import { useRecording } from '../../stores/recording.js';

const SIGNALS = {
  searching: {
    label: 'Searching for GPS',
    tone: 'info',
    note: 'Distance counts once your phone has found you. Open sky helps.',
  },
  weak: {
    label: 'Weak signal',
    tone: 'warning',
    note: 'The signal is too weak to measure by. Move away from buildings or trees if you can.',
  },
  fair: { label: 'Fair signal', tone: 'info', counts: true },
  good: { label: 'Good signal', tone: 'success', counts: true },
};

export const useSignal = (now) => useRecording((state) => SIGNALS[signalOf(state.lastFix, now)]);
