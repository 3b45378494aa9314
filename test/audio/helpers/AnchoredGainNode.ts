import { GainNode } from 'node-web-audio-api';

interface Segment {
  time: number;
  startValue: number;
  target: number;
  timeConstant: number;
}

/**
 * node-web-audio-api 1.0.9 evaluates a future `setTargetAtTime` before its start time when no other event
 * is running, which yields a huge gain. Browsers and the native library do not. This node anchors each
 * such event with a `setValueAtTime` of the value that the Web Audio specification gives for that time.
 */
export class AnchoredGainNode extends GainNode {
  constructor(context: BaseAudioContext, options: GainOptions) {
    super(context, options);
    const { gain } = this;
    const cancelScheduledValues = gain.cancelScheduledValues.bind(gain);
    const setTargetAtTime = gain.setTargetAtTime.bind(gain);
    const setValueAtTime = gain.setValueAtTime.bind(gain);
    const initialValue = options.gain ?? 1;
    let segments: Segment[] = [];

    function getValue(time: number): number {
      const segment = segments.findLast((candidate) => candidate.time <= time);
      if (!segment) return initialValue;
      const { startValue, target, timeConstant } = segment;
      return target + (startValue - target) * Math.exp((segment.time - time) / timeConstant);
    }

    function addSegment(segment: Segment): AudioParam {
      const currentIndex = segments.findLastIndex(({ time }) => time < context.currentTime);
      segments = [...segments.slice(Math.max(0, currentIndex)), segment];
      return setValueAtTime(segment.startValue, segment.time);
    }

    gain.cancelScheduledValues = (cancelTime) => {
      segments = segments.filter(({ time }) => time < cancelTime);
      return cancelScheduledValues(cancelTime);
    };
    gain.setValueAtTime = (value, time) =>
      addSegment({ time, startValue: value, target: value, timeConstant: 1 });
    gain.setTargetAtTime = (target, time, timeConstant) => {
      addSegment({ time, startValue: getValue(time), target, timeConstant });
      return setTargetAtTime(target, time, timeConstant);
    };
  }
}
