export const handsFree = {
  title: 'Hands-free',
  mode: 'How to select',
  modes: {
    touch: { label: 'Touch only', hint: 'Tap what you want.' },
    switch: {
      label: 'Switch scanning',
      hint: 'Rows light up in turn, then tiles. Press a switch to choose.',
    },
    head: {
      label: 'Head tracking',
      hint: 'Move the pointer with your head, a mouse or eye gaze. Rest it to choose.',
    },
    gesture: {
      label: 'Gestures',
      hint: 'Swipe anywhere to move the highlight. Tap anywhere to choose.',
    },
    voice: { label: 'Voice commands', hint: 'Say the words on a tile or a button to choose it.' },
  },
  private: 'The camera and the microphone are read on this device. Nothing is kept or sent.',
  scanSpeedMs: { label: 'Scan time', hint: 'How long each row or tile stays lit.' },
  twoSwitches: {
    label: 'Two switches',
    hint: 'Space moves on and Enter chooses. With one switch, either key chooses.',
  },
  screenIsSwitch: {
    label: 'The screen is a switch',
    hint: 'A touch anywhere chooses. Emergency and Caregiver still answer a tap.',
  },
  dwellMs: { label: 'Dwell time', hint: 'How long the pointer rests before it chooses.' },
  usesCamera: { label: 'Use the camera', hint: 'Turn this off for a mouse or an eye-gaze device.' },
  pointerSpeed: { label: 'Pointer speed', hint: 'A higher speed needs less head movement.' },
  gestureAdvice: 'Emergency and Caregiver still answer a tap.',
  commands: {
    next: 'next',
    previous: 'previous',
    nextRow: 'next row',
    select: 'select',
    selectNamed: 'select {{label}}',
  },
  commandAdvice:
    'You can also say “{{next}}”, “{{previous}}” or “{{nextRow}}” to move the highlight, then “{{select}}”. Vireo does not listen while it speaks.',
  severalMatch:
    'More than one has that name. Say “{{select}}”, or say the name again for the next.',
  pause: 'Pause',
  resume: 'Resume',
  recentre: 'Recenter',
  centring: 'Look here and hold still',
  startingCamera: 'Starting the camera',
  noFace: 'The camera cannot see a face',
  wayBack: 'Tap anywhere to go back to the Board',
  stay: 'Stay on this page',
  formWaits: 'Changes in Caregiver are not saved yet.',
  download: 'Download the language',
  downloading: 'Downloading',
  practice: 'Try it',
  practiceGoal: 'Choose “{{label}}”',
  practiceHit: 'Well done! Now choose “{{label}}”',
  faults: {
    start: 'Hands-free could not start. Touch still works.',
    camera: {
      denied:
        'Head tracking needs the camera. Allow it in the settings of this device or browser. Touch still works.',
      unsupported: 'Head tracking cannot use a camera on this device. Touch still works.',
      failed:
        'Head tracking could not start. Another app may have the camera, or its first use may need the internet. Touch still works.',
    },
    voice: {
      denied:
        'Voice commands need the microphone. Allow it in the settings of this device or browser. Touch still works.',
      unsupported:
        'Voice commands are off: this device cannot recognize this language without sending sound away. Touch still works.',
      notInstalled:
        'Voice commands need this language on the device. A caregiver can download it in Settings. Touch still works.',
      failed: 'Voice commands cannot hear. Another app may have the microphone. Touch still works.',
    },
  },
} as const;
