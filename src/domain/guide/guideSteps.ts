import type { GuideStep } from './guideTypes';
import type { Phrase } from './phrase';

const ODE_TO_JOY = [16, 16, 17, 19, 19, 17, 16, 14, 12, 12, 14, 16, 14, 12, 12];
const RISING_CHORD: Phrase = { beats: [[12], [16], [19], [24], []], beatMs: 220 };
const TRUMPET_FANFARE: Phrase = {
  beats: [[12], [12], [16], [19], [], [16], [19, 24], [], []],
  beatMs: 130,
  stopId: 'trumpet8',
};

function createChordDemonstration(keyIndices: number[]): Phrase {
  return { beats: [...keyIndices.map((keyIndex) => [keyIndex]), keyIndices, [], []], beatMs: 400 };
}

export const GUIDE_STEPS: readonly [GuideStep, ...GuideStep[]] = [
  {
    chapter: 'Keys',
    instruction: "Hello, I'm Pip! I live in this organ. Press any key.",
    hint: 'The keys are down here. Touch the one by my paw!',
    praise: 'You made the organ sing!',
    goal: { type: 'anyNote' },
    demonstration: { beats: [[12]], beatMs: 700 },
  },
  {
    chapter: 'Keys',
    instruction: 'Keep a key down. The organ sings as long as you hold.',
    hint: 'Press a key and stay there until the ring is full.',
    praise: 'What a long note! You can let go now.',
    goal: { type: 'hold', durationMs: 1500 },
    demonstration: { beats: [[12]], beatMs: 2000 },
  },
  {
    chapter: 'Keys',
    instruction: 'Slide one finger along the keys. Wheee!',
    hint: 'Put a finger on my paw and slide along with it.',
    praise: 'Wheee! That was a big slide!',
    goal: { type: 'slide', keyCount: 5 },
    demonstration: { beats: [[12], [14], [16], [17], [19], [21], []], beatMs: 130 },
  },
  {
    chapter: 'Keys',
    instruction: 'See two black keys together? {C} lives just left of them.',
    hint: '{C} is the white key here, by my paw!',
    praise: "That's {C}! You found it.",
    goal: { type: 'findNote', keyIndex: 12, landmarkKeyIndices: [1, 3, 13, 15] },
    demonstration: { beats: [[15], [13], [12], [], []], beatMs: 320 },
  },
  {
    chapter: 'Sounds',
    instruction: 'Turn the wooden knob until it says Trumpet.',
    hint: 'Tap the knob again and again, until it points at the trumpet.',
    praise: 'Ta-daa! A royal trumpet!',
    goal: { type: 'stop', stopId: 'trumpet8' },
    demonstration: TRUMPET_FANFARE,
    fanfare: TRUMPET_FANFARE,
  },
  {
    chapter: 'Sounds',
    instruction: 'Tap plus, then play. Squeaky, like me!',
    hint: 'Plus is here, by my paw. Tap it!',
    praise: 'Squeak! Now you sound like me.',
    goal: { type: 'octave', direction: 1 },
    demonstration: { ...RISING_CHORD, octaveOffset: 1 },
    initialSettings: { octaveOffset: 0 },
  },
  {
    chapter: 'Sounds',
    instruction: 'Now tap minus and play. Growly, like a bear!',
    hint: 'Minus is here, by my paw. Tap it!',
    praise: 'Grrr! What a big bear!',
    goal: { type: 'octave', direction: -1 },
    demonstration: { beats: [[12], [7], [4], [0], []], beatMs: 320, octaveOffset: -1 },
  },
  {
    chapter: 'Chords',
    instruction: 'Hold {C} and {G} together. Look, the pair has a name!',
    hint: 'Use two fingers: one on {C} and one on {G}, by my paws.',
    praise: 'Two notes together. That pair is a fifth!',
    goal: { type: 'chord', keyIndices: [12, 19] },
    demonstration: createChordDemonstration([12, 19]),
    initialSettings: { octaveOffset: 0, stopId: 'principal8' },
  },
  {
    chapter: 'Chords',
    instruction: 'Three friends make a chord! Hold {C}, {E} and {G} together.',
    hint: 'Put one finger on each paw. You can use both hands!',
    praise: "That's {C} major. It sounds like sunshine!",
    goal: { type: 'chord', keyIndices: [12, 16, 19] },
    demonstration: createChordDemonstration([12, 16, 19]),
  },
  {
    chapter: 'Chords',
    instruction: 'Now hold {A}, {C} and {E}. Hear how the feeling changes?',
    hint: 'Put one finger on each paw: {A}, {C} and {E}.',
    praise: "That's {A} minor. It sounds like soft rain.",
    goal: { type: 'chord', keyIndices: [9, 12, 16] },
    demonstration: createChordDemonstration([9, 12, 16]),
  },
  {
    chapter: 'Chords',
    instruction: "Follow my paw, one key at a time. It's a real song!",
    hint: 'Press the key by my paw. Take your time!',
    praise: 'Bravo! You played Ode to Joy!',
    goal: { type: 'melody', keyIndices: ODE_TO_JOY },
    // Two beats a note, and a dotted rhythm in the last bar.
    demonstration: {
      beats: [
        ...ODE_TO_JOY.slice(0, -3).flatMap((keyIndex) => [[keyIndex], []]),
        [14],
        [],
        [],
        [12],
        [12],
        [],
        [],
        [],
      ],
      beatMs: 220,
    },
  },
  {
    chapter: 'Your song',
    instruction: 'Turn on the metronome. It ticks to help you keep time.',
    hint: 'The metronome is here, by my paw. Tap it!',
    praise: 'Tick, tock! Right on time.',
    goal: { type: 'metronome', beatCount: 4 },
    demonstration: { beats: [[24], [19], [19], [19]], beatMs: 660 },
    startsWithMetronomeOff: true,
  },
  {
    chapter: 'Your song',
    instruction: 'Tap the red dot, play anything, then tap it again.',
    hint: 'The red dot is up here, by my paw. Tap it!',
    praise: 'I kept it for you. Your own song!',
    goal: { type: 'record' },
    demonstration: RISING_CHORD,
    startsWithMetronomeOff: true,
    transport: 'empty',
  },
  {
    chapter: 'Your song',
    instruction: "Tap play and listen. That's you!",
    hint: 'Play is the yellow button, by my paw.',
    praise: 'What a lovely song!',
    goal: { type: 'listen', durationMs: 3000 },
    demonstration: RISING_CHORD,
    transport: 'guideRecording',
  },
  {
    chapter: 'Your song',
    instruction: 'Tap the red dot and play along with yourself.',
    hint: 'Tap the red dot, by my paw, and add some notes.',
    praise: 'Two of you at once. A duet!',
    goal: { type: 'record' },
    demonstration: { beats: [[0, 12], [4, 16], [7, 19], [12, 24], []], beatMs: 320 },
    transport: 'guideRecording',
  },
  {
    chapter: 'All done',
    instruction: "You're an organ player! Tap me whenever you need help.",
    hint: 'Press any key, and the organ is all yours!',
    praise: 'The organ is all yours. Have fun!',
    goal: { type: 'anyNote' },
    demonstration: RISING_CHORD,
  },
];

/** An index past the end, which only stored data can hold, gives the first step. */
export function getGuideStep(stepIndex: number): GuideStep {
  return GUIDE_STEPS[stepIndex] ?? GUIDE_STEPS[0];
}
